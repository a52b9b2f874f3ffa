import { expect, test } from "vitest";
import { minutesLost, troubleFirst, withChanges } from "../monitoring.js";
import { MINUTE, SECOND } from "../schoolTime.js";

const NOW = Date.parse("2031-03-03T01:00:00Z");
const ago = (ms) => new Date(NOW - ms).toISOString();

const student = (name, attempt) => ({
  studentId: name,
  attempt: attempt && {
    id: `attempt of ${name}`,
    state: "in_progress",
    answered: 1,
    connected: true,
    lastSeenAt: ago(MINUTE),
    ...attempt,
  },
});
const changesOf = (...changes) => new Map(changes.map((change) => [change.id, change]));

test("trouble comes first", () => {
  const inOrder = [
    student("locked", { state: "locked" }),
    student("second device", { triedOtherDevice: true }),
    student("late answers", { state: "submitted", lateAnswers: 2 }),
    student("offline", { connected: false }),
    student("wandering", { violations: 1 }),
    student("just saved", { connected: false, lastSeenAt: ago(5 * SECOND) }),
    student("absent", null),
    student("done", { state: "graded", violations: 2 }),
  ];
  const rows = troubleFirst(inOrder.toReversed(), NOW);
  expect(rows.map((row) => row.student)).toEqual(inOrder);
  expect(rows.map(({ standing }) => standing).join(" ")).toBe(
    "locked online submitted offline online online notStarted submitted",
  );
});

test("an event replaces only its own row, and a start or a save is a sign of life", () => {
  const before = [student("a", {}), student("b", { connected: false }), student("c", null)];
  const { students, isComplete } = withChanges(
    before,
    changesOf(
      { id: "attempt of b", studentId: "b", state: "in_progress", answered: 2 },
      { id: "attempt of c", studentId: "c", state: "in_progress", answered: 0 },
    ),
    NOW,
  );
  expect(students[0]).toBe(before[0]);
  expect(troubleFirst(students, NOW).map(({ standing }) => standing)).toEqual(
    Array(3).fill("online"),
  );
  expect(isComplete).toBe(true);
});

test.each([
  ["a student who is not on the board", { id: "new", studentId: "z", state: "in_progress" }],
  ["a save to a finished attempt", { id: "attempt of a", studentId: "a", state: "submitted" }],
])("%s calls for a fresh read", (_, change) => {
  const board = [student("a", { state: "submitted" })];
  expect(withChanges(board, changesOf(change), NOW).isComplete).toBe(false);
});

test("lost time is rounded up to a minute", () => {
  expect([0, MINUTE, MINUTE + 1].map((ms) => minutesLost(NOW - ms, NOW))).toEqual([1, 1, 2]);
});
