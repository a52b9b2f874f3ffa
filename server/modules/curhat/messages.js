import { z } from "zod";
import { nextInOrder } from "../../../rules/community.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { insertOnce } from "../../platform/http/requestIds.js";
import { refuse } from "./refusals.js";
import { changeThread } from "./threads.js";

export const messageReply = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  text: z.string(),
  createdAt: timestamp,
});

export const MESSAGE_ORDER = ["curhatMessages.createdAt", "curhatMessages.id"];

export const selectMessages = (db) =>
  db
    .selectFrom("curhatMessages")
    .leftJoin("profiles", "profiles.id", "senderId")
    .selectAll("curhatMessages")
    .select("name as senderName");

/** Adds a message to a locked thread, and says whether it is new. */
export async function addMessage(trx, thread, id, { caller, body, now }) {
  const createdAt = nextInOrder(now, thread.lastMessageAt);
  const message = { id, threadId: thread.id, senderId: caller.id, text: body.text, createdAt };
  if (!(await insertOnce(trx, "curhatMessages", message))) return false;
  // Checked second, so that a repeat of a stored message is not refused.
  if (thread.status === "closed") throw refuse.threadClosed();
  const isFromStudent = caller.id === thread.studentId;
  await changeThread(trx, thread.id, {
    lastMessageAt: createdAt,
    unreadForCounselor: Number(isFromStudent),
    unreadForStudent: Number(!isFromStudent),
  });
  return true;
}
