import { afterAll, beforeAll, expect, test } from "vitest";
import { plainImage } from "../server/test/support/client.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const announce = (title) =>
  school.admin.post("/info", { kind: "announcement", title, body: "Isi" });

test("an admin's announcement and agenda item reach a student", async () => {
  const student = await visit(school, { as: school.student });
  await student.sees("No announcements");
  const admin = await visit(school, { as: school.admin, viewport: LAPTOP });
  await admin.link("Manage Info").click();
  await admin.button("Write an announcement").click();
  await admin.field("Title").fill("Libur awal puasa");
  await admin
    .field("Text")
    .fill(
      "Sekolah **libur** tiga hari.\n\n## Tugas\n\n- Membaca\n- Lihat https://sekolah.example/libur\n\n> Selamat berpuasa\n\n<img src=x onerror=alert(1)>",
    );
  await admin.button("Publish").click();
  await student.button(/^Libur awal puasa.*Unread/).click();
  expect(await student.link("https://sekolah.example/libur").getAttribute("href")).toBe(
    "https://sekolah.example/libur",
  );
  await student.portray("info-item");
  await expect.poll(async () => (await school.student.get("/info")).items[0].unread).toBe(false);

  await admin.button("Back").click();
  await admin.radio("Agenda").click();
  await admin.button("Add to the agenda").click();
  await admin.field("Title").fill("Pentas seni");
  await admin.portray("info-form");
  await admin.button("Publish").click();
  await admin.heading("Pentas seni").waitFor();

  for (const title of ["Kedua", "Ketiga", "Keempat"]) await announce(title);
  await student.button("Back").click();
  await student.sees("Keempat");
  expect(await student.button(/^(Libur awal puasa|Kedua|Ketiga|Keempat)/).count()).toBe(3);
  await student.tab("Info").click();
  await student.radio("Agenda").click();
  await student.sees("Tue 4 Mar, 07:00–09:00");
  await student.portray("info-agenda");

  await admin.button("Edit").click();
  await admin.button("Delete").click();
  await admin.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await admin.sees("Nothing on the agenda");
});

test("Me changes the avatar and the language, and signs out", async () => {
  const page = await visit(school, { as: school.student, path: "/me" });
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.button("Change photo").click(),
  ]);
  await chooser.setFiles({
    name: "saya.jpg",
    mimeType: "image/jpeg",
    buffer: await plainImage(300, 300),
  });
  await page.button("Remove photo").waitFor();
  expect((await school.student.get("/me")).avatarUrl).toMatch(/^\/api\/media\//);
  await page.radio("Indonesia").click();
  await page.portray("me");
  await page.button("Keluar").click();
  await page.button("Masuk").waitFor();
});
