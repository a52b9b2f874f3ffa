import { createHash } from "node:crypto";
import { isRunning } from "../../../../rules/examAccess.js";
import { refuse } from "../refusals.js";
import { lockAttempts } from "./rows.js";
import { announceViolation, recordViolation } from "./violations.js";

/** The same UUID for the same device, so that its retries are one violation. */
const violationIdOf = (deviceId) =>
  createHash("sha256")
    .update(deviceId)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

export const refusalForDevice = (attempt, deviceId, values) =>
  attempt.releasedDeviceId === deviceId ? refuse.attemptMoved(values) : refuse.otherDevice(values);

/**
 * For a device that opens a running attempt which it does not hold. It takes an attempt that a
 * teacher has freed, which is returned. Otherwise it is refused, and recorded as a second device.
 */
export async function admitDevice(platform, attemptId, { caller: { deviceId }, now }) {
  const outcome = await platform.db.transaction().execute(async (trx) => {
    const [attempt] = await lockAttempts(trx, [attemptId]);
    if (!isRunning(attempt) || attempt.deviceId === deviceId) return { attempt, isAdmitted: true };
    if (attempt.releasedDeviceId === deviceId) return { attempt };
    if (attempt.deviceId !== null) {
      const report = { id: violationIdOf(deviceId), kind: "multi_device" };
      return recordViolation(trx, attempt, report, now);
    }
    await trx.updateTable("attempts").set({ deviceId }).where("id", "=", attemptId).execute();
    return { attempt: { ...attempt, deviceId }, isAdmitted: true };
  });
  announceViolation(platform, outcome);
  if (!outcome.isAdmitted) throw refusalForDevice(outcome.attempt, deviceId);
  return outcome.attempt;
}
