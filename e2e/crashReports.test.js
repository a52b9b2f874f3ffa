import { afterAll, beforeAll, expect, test } from "vitest";
import { startReceiver } from "../server/modules/crashes/test/receiver.cjs";
import { withOwnPasscodes } from "../server/modules/curhat/test/support.js";
import { publishExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium } from "./support/browser.js";

const SECRET = "rahasia7f3a91";

const visit = driveChromium();
let receiver, school, schoolWithoutDsn;
beforeAll(async () => {
  receiver = await startReceiver();
  school = await openSchool({ live: true, env: { SENTRY_DSN: receiver.dsn } });
  schoolWithoutDsn = await openSchool({ live: true });
});
afterAll(() => Promise.all([school, schoolWithoutDsn, receiver].map((server) => server.close())));

/** Opens a Curhat thread whose reply is damaged so that React's error quotes the secret. */
async function crashInCurhat(server, options) {
  await withOwnPasscodes(server, server.student);
  const thread = await server.student.post("/curhat/threads", { topic: SECRET, text: SECRET });
  const page = await visit(server, { as: server.student, ...options });
  await page.button("Curhat").click();
  await page.route("**/messages?*", async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({ response, json: { items: [{ ...items[0], text: { [SECRET]: 1 } }] } });
  });
  await page.button(new RegExp(SECRET)).click();
  await page.sees("This page ran into a problem. Saved work is safe");
  return { page, thread };
}

test("a crash is reported with the role, and with no name, exam or Curhat content", async () => {
  const exam = await publishExam(school, { title: `Ujian ${SECRET}` });
  const { page, thread } = await crashInCurhat(school, {
    // The receiver is on another port, and this test throws on purpose.
    origin: "http://localhost",
    baseURL: school.url,
    prepare: (context) => context.removeAllListeners("weberror"),
  });
  await page.portray("crashed");
  await expect.poll(() => receiver.events.length).toBe(1);
  await page.button("Go to Home").click();
  await page.sees("Hello, Alya Ramadhani · 8A");

  const words = [school.student.name, exam.title, exam.questions[0].text].join("\n at ");
  await page.evaluate((text) => {
    console.error(text);
    Promise.reject({ [text]: text });
    setTimeout(() => {
      throw new RangeError(text);
    });
  }, words);
  await expect
    .poll(() => receiver.events.map(({ exception }) => exception.values[0].type))
    .toContain("RangeError");

  expect(receiver.events[0].exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  for (const event of receiver.events) {
    expect(event.tags).toEqual({ role: "student" });
    expect(event.sdk.settings.infer_ip).toBe("never");
  }
  const { id, email, studentNumber } = school.student;
  for (const secret of [
    SECRET,
    "Alya",
    exam.questions[0].text,
    thread.id,
    id,
    email,
    studentNumber,
    "eyJ",
  ])
    expect(receiver.requests.join()).not.toContain(secret);
});

test("with no DSN, Sentry is never loaded, and a crashed page still leads Home", async () => {
  const requested = [];
  const { page } = await crashInCurhat(schoolWithoutDsn, {
    prepare: (context) => context.on("request", (request) => requested.push(request.url())),
  });
  await page.button("Go to Home").click();
  await page.sees("Hello, Alya Ramadhani · 8A");
  expect(requested.filter((url) => /sentry/.test(url))).toEqual([]);
});
