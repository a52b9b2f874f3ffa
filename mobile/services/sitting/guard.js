import { SECOND } from "../../../rules/schoolTime.js";
import { newId } from "../ids";
import { serverNow } from "../serverClock";
import { createAbsenceWatch } from "./absences";
import { causeOfInterruption, watchDevice } from "./device";
import { noteAt } from "./notes";

const PULSE_MS = 2 * SECOND;

/** Written all the while the questions are open. Found at a launch, it shows that the app was ended. */
const pulseOf = (attemptId) => noteAt(`pulse:${attemptId}`);

/** Reports how the last runner ended, unless it was closed in good order. */
export async function reportInterruption(sitting) {
  const { attemptId } = sitting;
  const pulse = await pulseOf(attemptId).read();
  if (!pulse) return;
  const { id, seenAt, absence, hasCrashed, isUnloaded } = pulse;
  const silentMs = serverNow() - seenAt;
  const cause = hasCrashed ? "crash" : causeOfInterruption({ attemptId, isUnloaded, silentMs });
  const begun = absence ?? { id, cause, at: seenAt };
  const durationMs = Math.max(0, serverNow() - begun.at);
  await sitting.report(
    { id: begun.id, kind: "left_app", cause: begun.cause, at: begun.at, durationMs },
    Boolean(absence),
  );
  await pulseOf(attemptId).remove();
}

let lastGuard;

/** For the runner's error boundary: the app's own fault is not the student's leaving. */
export const recordCrash = () => lastGuard?.crash();

/** Watches the device while questions are open. `onChange(cause)` says why they must be hidden. */
export function startGuard(sitting, onChange) {
  const pulse = pulseOf(sitting.attemptId);
  const facts = { id: newId() };
  let isOver = false;

  const beat = () =>
    isOver || pulse.write({ ...facts, seenAt: serverNow(), absence: watch.reported() });

  const watch = createAbsenceWatch({
    now: serverNow,
    newId,
    onChange,
    report(violation, isRepeat) {
      sitting.report(violation, isRepeat);
      beat();
    },
  });

  const noting = (fact) => () => {
    facts[fact] = true;
    return beat();
  };

  const device = watchDevice({
    signal: watch.signal,
    record: (violation) => sitting.report({ id: newId(), at: serverNow(), ...violation }),
    onCrash: noting("hasCrashed"),
    onUnload: noting("isUnloaded"),
  });
  const timer = setInterval(beat, PULSE_MS);
  beat();

  /** Stops watching, and leaves the pulse for the next runner to account for. */
  function abandon() {
    isOver = true;
    clearInterval(timer);
    device.stop();
    watch.stop();
  }

  lastGuard = {
    comeBack: device.comeBack,
    crash: noting("hasCrashed"),
    abandon,

    /** The questions were closed by a lock, the deadline, a submission or a sign-out. */
    finish() {
      abandon();
      pulse.remove();
    },

    /** The student went to another page with the questions still open. */
    leave() {
      if (!facts.hasCrashed) watch.signal("left_runner", true);
      abandon();
    },
  };
  return lastGuard;
}
