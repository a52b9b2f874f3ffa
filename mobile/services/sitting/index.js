import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY } from "../../../rules/schoolTime.js";
import { fetchAttempt, sendToAttempt } from "../api/attempts";
import { forgetStoredReads, refreshReads } from "../queryCache";
import { serverNow } from "../serverClock";
import { recallClock } from "./keptClock";
import { noteAt } from "./notes";
import { forgetPapers, keptPaperOf } from "./papers";
import { createQueue } from "./queue";
import { createSitting } from "./sitting";

let desk;

function onSettled(item, outcome) {
  desk.sittings.get(item.attemptId)?.hear(item, outcome);
  if (outcome.reply?.keptAside) refreshReads(`/attempts/${item.attemptId}`);
}

function createDesk(ownerId) {
  const queue = createQueue({
    ownerId,
    storage: AsyncStorage,
    send: sendToAttempt,
    makeRoom: forgetStoredReads,
    onSettled,
  });
  queue.load().then(queue.flush);
  return { ownerId, queue, sittings: new Map() };
}

/** Call when the account changes. Its unsent work is sent for as long as it is signed in, on any page. */
export function followAccount(profile) {
  if (desk) {
    desk.queue.stop();
    forgetPapers();
  }
  desk = profile?.role === "student" ? createDesk(profile.id) : undefined;
}

export const sendUnsentWork = () => desk?.queue.flush();

const notePrefix = () => `sitting:${desk.ownerId}:`;

/** The signed-in student's attempt on this device. */
export function sittingOf(attemptId) {
  const { queue, sittings } = desk;
  if (!sittings.has(attemptId)) {
    const notes = noteAt(notePrefix() + attemptId);
    const papers = keptPaperOf(attemptId);
    sittings.set(
      attemptId,
      createSitting({ attemptId, queue, notes, papers, fetchAttempt, now: serverNow }),
    );
  }
  return sittings.get(attemptId);
}

/** The id of an attempt that was open when the app last closed, still has time, and has not been reopened. */
export async function interruptedAttemptId() {
  if (!desk) return undefined;
  const { sittings } = desk;
  const prefix = notePrefix();
  for (const key of await AsyncStorage.getAllKeys()) {
    const attempt = key.startsWith(prefix) && (await noteAt(key).read())?.attempt;
    if (!attempt || sittings.has(attempt.id)) continue;
    await recallClock();
    const msLeft = Date.parse(attempt.deadline) - serverNow();
    if (msLeft > 0 && attempt.state === "in_progress") return attempt.id;
    if (msLeft < -DAY) await Promise.all([noteAt(key).remove(), keptPaperOf(attempt.id).remove()]);
  }
  return undefined;
}
