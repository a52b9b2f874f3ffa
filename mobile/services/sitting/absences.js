import { countsAfterMs, countsAsViolation } from "../../../rules/violations.js";

/**
 * Turns a device's signals into one report an absence. An absence lasts until every cause has
 * ended. It is reported as soon as it counts, and again with its full length when it ends.
 * `onChange(cause)` gets why the questions must be hidden, or undefined.
 */
export function createAbsenceWatch({ now, newId, report, onChange }) {
  const causes = new Set();
  let absence;
  let timer;

  const violationOf = ({ id, cause, at }) => ({
    id,
    kind: "left_app",
    cause,
    at,
    durationMs: Math.max(0, now() - at),
  });

  function reportIfItCounts() {
    clearTimeout(timer);
    if (!absence || absence.isExcused || absence.isReported) return;
    const violation = violationOf(absence);
    absence.isReported = countsAsViolation(violation);
    if (absence.isReported) report(violation, false);
    else timer = setTimeout(reportIfItCounts, countsAfterMs(absence.cause) - violation.durationMs);
  }

  function end() {
    clearTimeout(timer);
    const ended = absence;
    absence = undefined;
    if (ended && !ended.isExcused) report(violationOf(ended), Boolean(ended.isReported));
  }

  return {
    /** The absence under way, once it has been reported. */
    reported: () => (absence?.isReported ? absence : undefined),

    /** `isExcused` is for a state found when watching began, such as a phone asleep at its unlock. */
    signal(cause, isAway, { since = now(), isExcused = false } = {}) {
      if (isAway === causes.has(cause)) return;
      if (isAway) {
        causes.add(cause);
        absence ??= { id: newId(), cause, at: since, isExcused };
        if (!absence.isReported && countsAfterMs(cause) < countsAfterMs(absence.cause))
          absence.cause = cause;
        reportIfItCounts();
      } else {
        causes.delete(cause);
        if (!causes.size) end();
      }
      onChange([...causes][0]);
    },

    stop() {
      clearTimeout(timer);
      absence = undefined;
    },
  };
}
