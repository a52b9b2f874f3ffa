import { z } from "zod";
import { LANGUAGES } from "../../../rules/language.js";
import { id } from "../../../rules/inputs/fields.js";
import { readInput } from "../../../rules/inputs/problems.js";
import { common } from "../refusals.js";
import { SMALL_BODY } from "./limits.js";

/** For `allow`: no sign-in is needed. */
export const ANYONE = "anyone";

/** For `reply`: the handler sends a file with `reply.send`. */
export const FILE = z.file();

/** For `reply`: there is nothing to say but that it worked. */
export const DONE = z.object({});

/** Checks input in both languages at once, since a validator is not told whose request it is. */
export function checked(schema, input, part = "body") {
  const { value, problems } = readInput(schema, input, LANGUAGES[0]);
  if (!problems.length) return value;
  const message = LANGUAGES.map(
    (language) => readInput(schema, input, language).problems[0].message,
  );
  throw common.invalidInput({ field: problems[0].field || part, message });
}

export function validatorCompiler({ schema, httpPart }) {
  // Compiled on first use, since most routes are not called on most days.
  let compiled;
  return (input) => {
    try {
      return { value: checked((compiled ??= z.compile(schema)), input ?? {}, httpPart) };
    } catch (error) {
      return { error };
    }
  };
}

function idParamsOf(url) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.length ? z.object(Object.fromEntries(names.map((name) => [name, id]))) : undefined;
}

/**
 * Makes `route("POST /exams/:id/close", { summary, allow, params?, query?, body?, reply }, handler)`.
 * `allow` lists roles. The handler gets Fastify's request, with `caller`, `now` and `language`;
 * what it returns is cut down to `reply`. Path parameters are UUIDs unless `params` says otherwise.
 */
export function routeDeclarer(app) {
  return (signature, { summary, allow, params, query, body, reply, ...options }, handler) => {
    const [method, url] = signature.split(" ");
    const parts = { summary, params: params ?? idParamsOf(url), querystring: query, body };
    const schema = Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
    if (reply) schema.response = { 200: reply };
    if (allow === ANYONE) schema.security = [];
    app.route({
      ...(allow === ANYONE && { bodyLimit: SMALL_BODY }),
      ...options,
      method,
      url,
      schema,
      config: { ...options.config, allow },
      handler: reply === DONE ? async (...call) => (await handler(...call), {}) : handler,
    });
  };
}
