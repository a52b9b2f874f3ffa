import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { openSchool, startServer } from "../../../test/support/school.js";
import { sitting } from "./support.js";

let school;
let second;
beforeAll(async () => {
  school = await openSchool();
  second = await startServer({ store: school.store });
});
afterAll(async () => {
  await second.close();
  await school.close();
});

const advance = (ms) => [school, second].forEach(({ clock }) => clock.advance(ms));

async function hangUp(server, socket) {
  const { id } = socket;
  socket.close();
  await expect.poll(() => server.platform.realtime.io.of("/").sockets.has(id)).toBe(false);
}

test("a student is online while their own device is connected, and the monitor hears of it", async () => {
  const student = await school.add("student");
  const sat = await sitting(school, {}, student);
  const monitor = await school.listen(school.teacher);
  await monitor.emitWithAck("watch", `exam:${sat.exam.id}`);
  await school.listen(await school.signIn(student));
  await school.settle();
  expect((await sat.seen()).connected).toBe(false);

  const phone = await school.listen(student);
  await school.settle();
  expect((await sat.seen()).connected).toBe(true);

  advance(MINUTE);
  await hangUp(school, phone);
  const gone = { connected: false, lastSeenAt: school.iso() };
  advance(MINUTE);
  await school.settle();
  expect(await sat.seen()).toMatchObject(gone);
  await expect
    .poll(() => monitor.events.filter(([name]) => name === "presence.changed"))
    .toMatchObject([
      ["presence.changed", { attempts: [{ connected: true }] }],
      ["presence.changed", { attempts: [gone] }],
    ]);

  await sat.answer(["4"]);
  expect(await sat.seen()).toMatchObject({ connected: false, lastSeenAt: school.iso() });
});

test("moving to a second server stays online, and that server's silence ends it", async () => {
  const student = await school.add("student");
  const sat = await sitting(school, {}, student);
  const phone = await school.listen(student);
  await school.settle();
  await hangUp(school, phone);
  await second.listen(student);
  // The first server reports the loss after the second has reported the arrival.
  await second.settle();
  await school.settle();
  expect((await sat.seen()).connected).toBe(true);

  const lastSeenAt = school.iso();
  advance(MINUTE);
  expect(await sat.seen()).toMatchObject({ connected: false, lastSeenAt });
  await second.settle();
  expect((await sat.seen()).connected).toBe(true);
});
