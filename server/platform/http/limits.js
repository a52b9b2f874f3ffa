import { LRUCache } from "lru-cache";
import { MINUTE } from "../../../rules/schoolTime.js";
import { common } from "../refusals.js";

const MEGABYTE = 1024 * 1024;

export const REQUESTS_A_MINUTE = 6000;
export const UPLOADS_A_MINUTE = 120;
const BODY_BYTES_IN_ALL = 256 * MEGABYTE;
const BODY_BYTES_A_PERSON = 64 * MEGABYTE;
const LARGEST_UPLOAD = 21 * MEGABYTE;
// Sign-ins and single answers are this small, and are never kept waiting by uploads.
export const SMALL_BODY = 64 * 1024;

/** The most memory that the request's body can take. Fastify refuses what is over the route's limit. */
function bodyBytesOf({ headers, routeOptions }, isUpload) {
  const limit = isUpload ? LARGEST_UPLOAD : routeOptions.bodyLimit;
  return headers["transfer-encoding"]
    ? limit
    : Math.min(limit, Number(headers["content-length"] ?? 0));
}

/**
 * Makes `admit(request, reply)`, which refuses before a body is read. It guards this process's CPU
 * and memory, so each server counts for itself. Callers are counted by person, because a
 * whole school shares one address.
 */
export function createLimits() {
  const recent = new LRUCache({
    max: 30_000,
    ttl: MINUTE,
    memoMethod: () => ({ requests: 0, uploads: 0 }),
  });
  const heldBy = new Map();
  let heldInAll = 0;

  function hold(holder, bytes) {
    heldInAll += bytes;
    heldBy.set(holder, (heldBy.get(holder) ?? 0) + bytes);
    if (!heldBy.get(holder)) heldBy.delete(holder);
  }

  return function admit(request, reply) {
    const holder = request.caller.id;
    const isUpload = /^multipart\//i.test(request.headers["content-type"]);
    const counts = recent.memo(holder);
    if (++counts.requests > REQUESTS_A_MINUTE || (isUpload && ++counts.uploads > UPLOADS_A_MINUTE))
      throw common.tooManyRequests();
    const bytes = bodyBytesOf(request, isUpload);
    if (bytes <= SMALL_BODY || reply.raw.closed) return;
    if (
      heldInAll + bytes > BODY_BYTES_IN_ALL ||
      (heldBy.get(holder) ?? 0) + bytes > BODY_BYTES_A_PERSON
    )
      throw common.tooManyRequests();
    hold(holder, bytes);
    reply.raw.once("close", () => hold(holder, -bytes));
  };
}
