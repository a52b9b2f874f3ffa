import { rooms } from "../../platform/realtime.js";

const COUNSELORS = rooms.role("counselor");

const studentRoomsOf = (thread) =>
  thread.sealed || thread.studentRole !== "student" ? [] : [rooms.person(thread.studentId)];

/** Signals carry ids alone. Whoever hears one asks for the text, and is checked again. */
export function signalsOf(realtime) {
  const emit = (thread, event, ids) =>
    realtime.emit([COUNSELORS, ...studentRoomsOf(thread)], event, { threadId: thread.id, ...ids });
  return {
    changed: (thread) => emit(thread, "curhat.updated"),

    message(thread, messageId, sender) {
      emit(thread, "curhat.message", { messageId });
      const otherSide = sender.id === thread.studentId ? COUNSELORS : studentRoomsOf(thread);
      realtime.notify(otherSide, { kind: "curhat", href: `/curhat/${thread.id}` });
    },
  };
}
