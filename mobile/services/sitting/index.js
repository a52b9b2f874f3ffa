import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetchAttempt, sendToAttempt } from "../api/attempts";
import { forgetStoredReads, refreshReads } from "../queryCache";
import { serverNow } from "../serverClock";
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

/** The id of an attempt that was open when the app last closed, if it has not been reopened since. */
export async function interruptedAttemptId() {
  if (!desk) return undefined;
  const { sittings } = desk;
  const prefix = notePrefix();
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .find((attemptId) => !sittings.has(attemptId));
}
