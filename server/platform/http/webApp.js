import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { common } from "../refusals.js";

const BUILT_APP = fileURLToPath(new URL("../../../dist/web", import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app. Its pages may load nothing from another origin. */
export async function serveWebApp(site, config) {
  const crashReportOrigins = config.sentryDsn ? [new URL(config.sentryDsn).origin] : [];
  await site.register(helmet, {
    // A lab network may have no HTTPS, so nothing is upgraded unless the school's address has it.
    strictTransportSecurity: config.publicUrl?.startsWith("https:") ?? false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:", ...crashReportOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  const isBuilt = existsSync(BUILT_APP);
  if (isBuilt) {
    await site.register(staticFiles, {
      root: BUILT_APP,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          "cache-control",
          HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });
  }
  site.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === "GET" && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!isBuilt || !isScreen) throw common.notFound();
    return reply.status(200).sendFile("index.html");
  });
}
