import { isRunning } from "../../../rules/examAccess.js";
import { countsAsViolation } from "../../../rules/violations.js";

/** The violations in the queue that will count, and that the server's figures do not hold yet. */
function unheardViolations(attempt, unsent) {
  const heard = new Set(attempt.countedViolations.map(({ id }) => id));
  return unsent
    .filter(({ type, isRepeat }) => type === "violation" && !isRepeat)
    .map(({ body }) => body)
    .filter((violation) => countsAsViolation(violation) && !heard.has(violation.id));
}

/** Where the student stands, from the server's last word and the attempt's `unsent` items. */
export function standingOf({ attempt, paper, refusal }, unsent, isTimeUp) {
  if (refusal) return { phase: "blocked" };
  if (!attempt) return { phase: "loading" };
  const unheard = unheardViolations(attempt, unsent);
  const violationsLeft = Math.max(0, attempt.maxViolations - attempt.strikes - unheard.length);

  function phase() {
    if (!isRunning(attempt)) return "finished";
    if (isTimeUp) return "timeUp";
    if (attempt.state === "locked" || (unheard.length && !violationsLeft)) return "locked";
    if (unsent.some(({ type }) => type === "submit")) return "submitting";
    return paper ? "answering" : "loading";
  }

  const violations = [...attempt.countedViolations, ...unheard];
  return { phase: phase(), violations, violationsLeft };
}
