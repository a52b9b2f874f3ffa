import { DEFAULT_LANGUAGE } from "../../../rules/language.js";
import { common } from "../refusals.js";
import { createLimits } from "./limits.js";
import { ANYONE } from "./routes.js";

export const languageOf = (request) =>
  /\b(id|en)\b/i.exec(request.headers["accept-language"] ?? "")?.[1].toLowerCase() ??
  DEFAULT_LANGUAGE;

/** Deny by default: an API route that does not say who may call it, and what it replies, stops the start. */
export function guardRoutes(api, { clock, callers, declaredRoutes }) {
  const admit = createLimits();
  api.addHook("onRoute", ({ method, url, config, schema }) => {
    if (!config?.allow || !schema?.response) {
      throw new Error(`${method} ${url} must declare both "allow" and "reply"`);
    }
    declaredRoutes.push({
      signature: `${method} ${url.replace(/^\/api/, "")}`,
      allow: config.allow,
    });
  });

  api.addHook("onRequest", async (request, reply) => {
    request.now = clock.now();
    reply.header("x-server-time", request.now);
    reply.header("cache-control", "no-store");
    reply.header("x-content-type-options", "nosniff");
    const { allow } = request.routeOptions.config;
    if (allow === ANYONE) return;
    request.caller = await callers.identify(
      request.headers.authorization?.replace(/^Bearer /i, ""),
      request.now,
    );
    if (!allow.includes(request.caller.role)) throw common.forbidden();
    admit(request, reply);
  });
}
