import { afterAll, beforeAll, expect, test } from "vitest";
import { grantAudit, THREAD, withOwnPasscodes } from "../server/modules/curhat/test/support.js";
import { openSchool, PASSCODE } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const MARKER = "rahasia-7f3a91";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
  await withOwnPasscodes(school, school.counselor, school.otherStudent);
});
afterAll(() => school.close());

/** Everything that the page's origin has stored, once a read made after Curhat's has been saved too. */
async function storedBy(page) {
  const title = `Berita ${Math.random()}`;
  await school.admin.post("/info", { kind: "announcement", title, body: "Isi" });
  await page.waitForFunction((text) => localStorage.reads?.includes(text), title);
  return JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(async () => {
      const replies = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return [
        { ...sessionStorage },
        replies
          .flat()
          .map(({ url }) => url)
          .filter((url) => url.includes("/api/")),
      ];
    }),
  ]);
}

test("Acceptance 10: Curhat privacy", async () => {
  const teacher = await visit(school, { as: school.teacher, viewport: LAPTOP });
  const heardByTeacher = [];
  teacher.on(
    "response",
    (reply) => reply.url().includes("/api/") && heardByTeacher.push(reply.text().catch(() => "")),
  );

  const student = await visit(school, { as: school.student });
  await student.button("Curhat").click();
  await student.field("Current passcode").fill(PASSCODE);
  await student.field("New passcode").fill("pilihan-sendiri");
  await student.field("New passcode again").fill("pilihan-sendiri");
  await student.portray("curhat-passcode");
  await student.button("Save passcode").click();
  await student.sees("No consultations yet");
  await student.button("New consultation").click();
  await student.field("Topic").fill(`Topik ${MARKER}`);
  await student.field("What would you like to talk about?").fill(`Cerita ${MARKER}`);
  await student.portray("curhat-new");
  await student.button("Send").click();
  await student.field("Write a message").fill(`Belum dikirim ${MARKER}`);
  const threadPath = new URL(student.url()).pathname;

  const links = teacher.getByRole("navigation").getByRole("link");
  for (const link of await links.all()) {
    await link.click();
    await expect.poll(() => link.getAttribute("aria-current")).toBe("page");
    await teacher.getByRole("main").filter({ visible: true }).last().waitFor();
    await expect
      .poll(() =>
        teacher.getByRole("progressbar", { name: "Loading" }).filter({ visible: true }).count(),
      )
      .toBe(0);
    for (const box of await teacher.field("Search").all()) {
      await Promise.all([teacher.waitForResponse(/search=/), box.fill(MARKER.slice(0, 7))]);
    }
    expect(await teacher.locator("body").innerText()).not.toMatch(/Curhat|7f3a91/i);
  }
  await teacher.goto(threadPath);
  await teacher.sees("This page does not exist");
  expect((await Promise.all(heardByTeacher)).join()).not.toContain(MARKER);

  const counselor = await visit(school, { as: school.counselor, viewport: LAPTOP });
  await counselor.sees("1 consultation");
  await counselor.link("Curhat inbox").click();
  const row = counselor.button(new RegExp(`Topik ${MARKER}`));
  expect(await row.innerText()).toContain("Unread");
  await counselor.portray("curhat-inbox");
  await row.click();
  await counselor.field("Write a message").fill(`Balasan ${MARKER}`);
  await counselor.button("Send").click();
  await student.sees(`Balasan ${MARKER}`);
  await student.portray("curhat-chat");
  await counselor.portray("curhat-reply");
  for (const page of [student, counselor])
    expect(await storedBy(page)).not.toMatch(/7f3a91|curhat/);

  await counselor.button("Close consultation").click();
  await counselor.button("Close").click();
  await student.sees("This consultation is closed, and can only be read");
  expect(await student.field("Write a message").count()).toBe(0);
});

test("with the socket down, a reply still comes by polling", async () => {
  const { id } = await school.otherStudent.post("/curhat/threads", THREAD);
  const page = await visit(school, {
    as: school.otherStudent,
    path: `/curhat/${id}`,
    prepare: (context) => context.routeWebSocket(/socket/, (socket) => socket.close()),
  });
  await page.sees(THREAD.text);
  await school.counselor.post(`/curhat/threads/${id}/messages`, { text: "Silakan" });
  await page.sees("Silakan");
});

test("an admin with audit rights reads with a reason, which the counselor then sees", async () => {
  await grantAudit(school, school.admin);
  await school.otherStudent.post("/curhat/threads", { ...THREAD, text: "Isi yang diaudit" });
  const admin = await visit(school, { as: school.admin, path: "/me" });
  await admin.button("Curhat audit").click();
  await admin.field("Student").selectOption("Bagas Pratama · 8B");
  await admin.field("Reason").fill("Permintaan kepala sekolah");
  await admin.portray("curhat-audit");
  await admin.button("Log it and read").click();
  await admin.sees("Isi yang diaudit");

  const counselor = await visit(school, { as: school.counselor, path: "/curhat" });
  await counselor.button("Access log").click();
  await counselor.sees("Consultations of Bagas Pratama read");
  await counselor.sees("Reason: Permintaan kepala sekolah");
  await counselor.portray("curhat-log");
});
