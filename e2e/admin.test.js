import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { HOUR } from "../rules/schoolTime.js";
import { clientOf } from "../server/test/support/client.js";
import { emptyStore } from "../server/test/support/database.js";
import { CHOICE } from "../server/test/support/exams.js";
import { openSchool, PASSCODE } from "../server/test/support/school.js";
import { startProcess } from "../server/test/support/serverProcess.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const PUPILS = 600;
const classOf = (seat) => `${7 + (seat % 3)}${"ABCDEFG"[seat % 7]}`;

/** As Excel saves it in Indonesia: a title, semicolons, and each NISN without its leading zero. */
const pupilList = () =>
  Buffer.from(
    [
      "Daftar Peserta Didik;;;",
      "No;Nama;NISN;Rombel Saat Ini",
      ...Array.from(
        { length: PUPILS },
        (_, seat) => `${seat + 1};Siswa ${seat};${123450000 + seat};${classOf(seat)}`,
      ),
    ].join("\r\n"),
  );

/** What `npm start` runs, on an empty folder. */
async function startEmptyServer() {
  const store = await emptyStore();
  const server = await startProcess(store.env);
  onTestFinished(() => server.stop("SIGKILL").then(store.remove));
  await expect.poll(() => server.output).toMatch(/setup\?code=\S+\n/);
  return {
    url: `http://localhost:${server.port}`,
    clock: Date,
    setupPath: server.output.match(/\/setup\S+/)[0],
  };
}

async function publishQuizFor(server, className) {
  const signIn = async (email) =>
    clientOf(
      server,
      await clientOf(server).post("/auth/login", { email, passcode: PASSCODE, deviceId: "laptop" }),
    );
  const admin = await signIn("operator@sekolah.example");
  await admin.post("/profiles", {
    name: "Bu Guru",
    role: "teacher",
    email: "guru@sekolah.example",
    passcode: PASSCODE,
  });
  const teacher = await signIn("guru@sekolah.example");
  return teacher.post("/exams", {
    title: "Kuis Pertama",
    type: "quiz",
    subjectId: (await admin.post("/subjects", { name: "IPA" })).id,
    classIds: [(await admin.get("/classes")).items.find(({ name }) => name === className).id],
    opensAt: new Date(Date.now() - HOUR),
    closesAt: new Date(Date.now() + HOUR),
    durationMin: 20,
    status: "published",
    questions: [CHOICE],
  });
}

test("from an empty folder, through 600 pupils and their cards, to one of them in an exam", async () => {
  const server = await startEmptyServer();
  const page = await visit(server, { path: server.setupPath, viewport: LAPTOP });
  await page.radio("English").click();
  await page.field("School name").fill("SMP Negeri 3 Maros");
  await page.field("Your name").fill("Andi Tenri");
  await page.field("Email").fill("operator@sekolah.example");
  await page.field("Passcode").fill(PASSCODE);
  await page.button("Create the admin account").click();
  await page.button(/Import the pupils/).waitFor();
  await page.portray("admin-checklist");

  await page.button(/Import the pupils/).click();
  const chooser = page.waitForEvent("filechooser");
  await page.button("Choose a file").click();
  await (await chooser).setFiles({ name: "siswa.csv", mimeType: "text/csv", buffer: pupilList() });
  await page.radio("New (600)").waitFor();
  await page.portray("admin-import-preview");
  await page.button("Store 600 rows").click();
  await page.button("Make login cards").click();

  await page.button("Choose all").click();
  await page.portray("admin-cards-choice");
  await page.button("Make 600 cards").click();
  await page.text("600 of 600 cards ready").waitFor({ timeout: 150_000 });
  await page.portray("admin-cards");
  await page.button("Print the cards").click();
  const cards = page.frameLocator("iframe[name=print]").locator("article");
  await expect.poll(() => cards.count()).toBe(PUPILS);
  const [studentNumber, passcode] = await cards
    .filter({ hasText: "0123450007" })
    .locator("code")
    .allTextContents();

  const exam = await publishQuizFor(server, classOf(7));
  const phone = await visit(server, { as: { studentNumber, passcode } });
  await phone.button(/Kuis Pertama/).click();
  await phone.getByRole("textbox").fill(exam.accessToken);
  await phone.button("Start").click();
  await phone.sees(CHOICE.text);
}, 300_000);

test("a passkey is added in Me, and signs in", async () => {
  const page = await visit(school, { as: school.admin });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.tab("Me").click();
  await page.button(/Passkeys/).click();
  await page.field("Device name").fill("HP saya");
  await page.field("Passcode").fill(PASSCODE);
  await page.button("Add a passkey").click();
  await page.button("Remove HP saya").waitFor();
  await page.portray("passkeys");

  await page.button("Back").click();
  await page.button("Sign out").click();
  await page.button("Use a passkey").click();
  await page.sees("Hello, Teguh Wibisono");
  expect((await school.admin.get("/me/passkeys")).items).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);
});

test("a person is renamed and deactivated, and the log shows it", async () => {
  const page = await visit(school, { as: school.admin, path: "/admin/people", viewport: LAPTOP });
  await page.field("Search").fill("joko");
  await page.button(/Joko Sutrisno/).click();
  await page.button("Edit").click();
  await page.field("Name").fill("Joko Susilo");
  await page.portray("admin-person-form");
  await page.button("Save").click();
  await page.button("Deactivate").click();
  await page.getByRole("dialog").getByRole("button", { name: "Deactivate" }).click();
  await page.button("Reactivate").waitFor();
  await page.portray("admin-person");
  expect((await school.staff.send("GET", "/me")).status).toBe(401);

  await page.goto("/admin/log");
  await page.sees(/Joko Susilo/);
  await page.portray("admin-log");
});

test("classes are promoted after a preview", async () => {
  const page = await visit(school, { as: school.admin, path: "/admin/promotion" });
  await page.button("Preview").waitFor();
  await page.portray("admin-promotion");
  await page.button("Preview").click();
  await page.button("Promote").waitFor();
  await page.portray("admin-promotion-preview");
  expect((await school.student.get("/me")).className).toBe("8A");
  await page.button("Promote").click();
  await page.sees("The new school year has begun");
  expect((await school.student.get("/me")).className).toBe("9A");
});
