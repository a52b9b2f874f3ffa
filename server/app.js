import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import jwt from "@fastify/jwt";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod";
import { HOUR, MINUTE } from "../rules/schoolTime.js";
import { createCallers } from "./platform/callers.js";
import { systemClock } from "./platform/clock.js";
import { createSharedCommit } from "./platform/database/sharedCommit.js";
import { importFromModules } from "./platform/discovery.js";
import { replyWithError } from "./platform/http/errors.js";
import { guardRoutes, languageOf } from "./platform/http/guard.js";
import { routeDeclarer, validatorCompiler } from "./platform/http/routes.js";
import { statusRoutes } from "./platform/http/statusRoutes.js";
import { serveWebApp } from "./platform/http/webApp.js";
import { createScheduler } from "./platform/jobs.js";
import { mediaRoutes } from "./platform/media/routes.js";
import { createRealtime } from "./platform/realtime.js";
import { secretNamed } from "./platform/settings.js";
import { openStorage } from "./platform/storage.js";
import { dropExpiredStrikes } from "./platform/throttle.js";

const API_DESCRIPTION = {
  info: { title: "School portal", version: "1" },
  servers: [{ url: "/api" }],
  components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
  security: [{ accessToken: [] }],
};

async function createPlatform(app, config, clock) {
  const { log } = app;
  const { db, pool } = await openStorage(config, log);
  // Expiry is checked against the passed clock, not by the library.
  await app.register(jwt, {
    secret: await secretNamed(db, "accessToken"),
    verify: { ignoreExpiration: true },
  });
  const callers = createCallers({ db, jwt: app.jwt });
  const realtime = await createRealtime({ httpServer: app.server, pool, callers, clock, log });
  const scheduler = createScheduler({ db, clock, log });
  scheduler.every(HOUR, "Throttle clean-up", (now) => dropExpiredStrikes(db, now));
  app.addHook("preClose", () => realtime.close());
  app.addHook("onClose", async () => {
    await scheduler.stop();
    await db.destroy();
  });
  return {
    db,
    sharedCommit: createSharedCommit({ db, pool }),
    config,
    clock,
    log,
    callers,
    realtime,
    scheduler,
    mediaPurposes: new Map(),
    declaredRoutes: [],
  };
}

async function mountApi(api, platform) {
  guardRoutes(api, platform);
  await api.register(multipart);
  await api.register(compress, {
    encodings: ["gzip"],
    threshold: 8192,
    // A paper shrinks nearly as well at the lowest level, and a stream costs more than the work.
    zlibOptions: { level: 1 },
    syncThreshold: 65_536,
    globalDecompression: false,
  });
  const route = routeDeclarer(api);
  for (const { mount } of await importFromModules("plugin.js")) await mount(route, platform, api);
  mediaRoutes(route, platform);
  statusRoutes(route, platform);
}

/** Builds the whole server without listening or starting its background work. */
export async function buildApp(config, { clock = systemClock, logger = { level: "warn" } } = {}) {
  const app = Fastify({
    logger,
    exposeHeadRoutes: false,
    pluginTimeout: 0,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: replyWithError,
    // Closing lets requests in flight finish; a 503 in Fastify's own format is not needed for that.
    return503OnClosing: false,
  });
  // A connection that was busy at the close would otherwise idle for 72 seconds, and hold it up.
  app.addHook("preClose", async () => void (app.server.keepAliveTimeout = 1));
  app.decorateRequest("now", 0);
  app.decorateRequest("caller", null);
  app.decorateRequest("language", {
    getter() {
      return languageOf(this);
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  const platform = await createPlatform(app, config, clock);
  await app.register(cookie, { hook: false });
  await app.register(swagger, { openapi: API_DESCRIPTION, transform: jsonSchemaTransform });
  await app.register((api) => mountApi(api, platform), { prefix: "/api" });
  for (const { mount } of await importFromModules("site.js")) mount(app, platform);
  await app.register((site) => serveWebApp(site, config));
  await app.ready();
  return { app, platform };
}
