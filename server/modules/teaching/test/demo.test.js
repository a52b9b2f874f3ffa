import { expect, onTestFinished, test } from "vitest";
import { isMoved } from "../../../../rules/lessons.js";
import { addDays, instantOf } from "../../../../rules/schoolTime.js";
import { startServer } from "../../../test/support/school.js";
import { lessonsFor } from "./support.js";

test("even on a Saturday night, the demo has changes ahead and one roll to call", async () => {
  const today = "2031-03-08";
  const demo = await startServer({ mode: "demo", now: instantOf(today, "22:00", "Asia/Jakarta") });
  onTestFinished(() => demo.close());
  const signIn = async (role) =>
    demo.clientFor(await demo.anonymous.post("/auth/demo", { role, deviceId: role }));

  const week = await lessonsFor(await signIn("student"), today, addDays(today, 6));
  expect(week.filter(({ cancelled }) => cancelled)).toHaveLength(1);
  expect(week.filter(({ substituteId }) => substituteId)).toHaveLength(1);
  expect(week.filter(isMoved)).toHaveLength(1);
  expect((await (await signIn("teacher")).get("/teaching/to-do")).rollCalls).toHaveLength(1);
});
