import {
  isDataViolation,
  isForeignKeyViolation,
  isOutage,
  isUniqueViolation,
} from "../database/faults.js";
import { describeError } from "../log.js";
import { common, Refusal } from "../refusals.js";
import { languageOf } from "./guard.js";

const BY_STATUS = {
  403: common.forbidden,
  404: common.notFound,
  413: common.tooLarge,
  429: common.tooManyRequests,
};

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (isUniqueViolation(error)) return common.duplicate();
  if (isForeignKeyViolation(error)) return common.inUse();
  if (isDataViolation(error)) return common.badRequest();
  if (isOutage(error)) return common.unavailable();
  if (error.statusCode < 500) return (BY_STATUS[error.statusCode] ?? common.badRequest)();
  return common.serverFault();
}

export function replyWithError(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    request.log.error(
      { route: request.routeOptions.url, ...describeError(error) },
      "Request failed",
    );
  }
  return reply
    .status(refusal.status)
    .type("application/json")
    .send(refusal.replyIn(languageOf(request)));
}
