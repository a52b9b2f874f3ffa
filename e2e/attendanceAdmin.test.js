import { readSheet } from "read-excel-file/node";
import { afterAll, beforeAll, expect, test } from "vitest";
import { instantOf } from "../rules/schoolTime.js";
import { attend, GATE } from "../server/modules/attendance/test/support.js";
import { startServer } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const visit = driveChromium();
let demo;
const signedIn = async (role) =>
  demo.clientFor(await demo.anonymous.post("/auth/demo", { role, deviceId: crypto.randomUUID() }));
beforeAll(async () => {
  const timeZone = "Asia/Jakarta";
  demo = await startServer({
    mode: "demo",
    timeZone,
    now: instantOf("2031-03-20", "07:40", timeZone),
  });
  demo.admin = await signedIn("admin");
});
afterAll(() => demo.close());

const adminPage = (options) =>
  visit(demo, { as: "Admin", path: "/admin/attendance", viewport: LAPTOP, ...options });

async function open(page, name) {
  await page
    .button(new RegExp(`^${name}`))
    .last()
    .click();
  await page.heading(name).waitFor();
}

const back = (page) => page.button("Back").click();

/** The page that was sent to the printer. With SCREENSHOTS set, it is saved as a PDF. */
async function printedBy(page, name) {
  const markup = await page.locator("iframe[name=print]").getAttribute("srcdoc");
  const sheet = await page.context().newPage();
  await sheet.setContent(markup);
  if (process.env.SCREENSHOTS)
    await sheet.pdf({ path: `${process.env.SCREENSHOTS}/${name}.pdf`, preferCSSPageSize: true });
  return sheet;
}

test("an admin sets up a location, hours and a holiday, and watches the board fill", async () => {
  const page = await adminPage({
    permissions: ["geolocation"],
    geolocation: { latitude: GATE.lat, longitude: GATE.lng, accuracy: 8 },
  });
  await page.sees("1 waiting");
  await page.portray("admin-hub");
  await open(page, "Locations and QR codes");
  await page.button("New location").click();
  await page.field("Name").fill("Gerbang <b>belakang</b>");
  await page.button("Use my position").click();
  await page.sees("Location found (±8 m)");
  await page.portray("location-form");
  await page.button("Save").click();
  await page.button("Make a display link").click();
  expect(await page.field("Display link").inputValue()).toContain("/display?key=");
  await page.button("Print the QR code").click();
  const sheet = await printedBy(page, "code-sheet");
  expect(await sheet.locator("h1").innerText()).toBe("Staff attendance – Gerbang <b>belakang</b>");
  expect(await sheet.locator(".code svg").count()).toBe(1);
  await sheet.close();
  await page.button("Revoke the printed code").waitFor();
  await page.portray("location");
  await back(page);
  await back(page);

  await open(page, "Special hours");
  await page.button("Add").click();
  await page.field("Name").fill("Piket pagi");
  await page.field("For whom").selectOption({ label: "Joko Sutrisno" });
  await page.checkbox("Thu").click();
  await page.field("Work starts").fill("06:30");
  await page.portray("hours-form");
  await page.button("Save").click();
  await page.sees("06:30–13:00");
  await back(page);
  await open(page, "Holidays");
  await page.button("Add").click();
  await page.field("Name").fill("Nyepi");
  await page.field("First day").fill("2031-03-24");
  await page.button("Save").click();
  await page.sees("Cannot be before the first day");
  await page.field("Last day").fill("2031-03-24");
  await page.button("Save").click();
  await page.sees("24 Mar 2031");
  await back(page);
  await open(page, "Hours and settings");
  await page.field("Grace before late (minutes)").fill("10");
  await page.portray("settings");
  await page.button("Save").click();
  await expect
    .poll(() => demo.admin.get("/attendance/settings"))
    .toMatchObject({ lateGraceMin: 10 });
  await back(page);

  await open(page, "Today's board");
  await page.sees("Live");
  const { items } = await demo.admin.get("/attendance/locations");
  await attend(
    demo,
    items.find(({ lat }) => lat === GATE.lat),
    await signedIn("staff"),
  );
  await page.sees("Late by 70 minutes");
  await page.portray("board");
});

test("an admin works through the queue and the references, then prints and downloads the recap", async () => {
  const page = await adminPage();
  await open(page, "Review queue");
  await page.sees("The face does not match the reference");
  await page.getByRole("img", { name: "Reference" }).first().waitFor();
  await page.portray("reviews");
  const { items } = await demo.admin.get("/attendance/reviews");
  await page
    .button("Reject")
    .nth(items.findIndex(({ flags }) => flags.includes("face_mismatch")))
    .click();
  await page.field("Reason").fill("Bukan wajah yang bersangkutan");
  await page.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
  await expect.poll(() => page.button("Approve").count()).toBe(1);
  await page.button("Approve").click();
  await page.sees("Nothing is waiting");
  await back(page);

  await open(page, "Reference photos");
  await page.button("Replace").waitFor();
  await page.portray("references");
  await page.button("Replace").click();
  const choice = page.getByRole("dialog").getByRole("button", { name: /Mar/ });
  await choice.waitFor();
  await page.portray("reference-chooser");
  await choice.click();
  await page.sees("Nothing is waiting");
  await back(page);

  await open(page, "Monthly recap");
  await page.button("Previous").click();
  await page.sees("February 2031");
  await page.link("Ratna Kusumawati").waitFor();
  await page.portray("recap");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.button("Download XLSX").click(),
  ]);
  const [, , ...rows] = await readSheet(await download.path());
  await page.button("Print").click();
  const sheet = await printedBy(page, "recap");
  expect(await sheet.locator("tbody tr").first().locator("td").allInnerTexts()).toEqual(
    rows[0].map(String),
  );
  expect(await sheet.locator(".signatures").innerText()).toContain("NIP 196908171994032004");
  await sheet.close();
  await page.link("Hendra Gunawan").click();
  await page.button(/^Friday, 28 Feb/).waitFor();
});

test("a teacher asks for a correction, and sees it in their history once approved", async () => {
  const phone = await visit(demo, { as: "Teacher", path: "/attendance" });
  await open(phone, "Requests");
  await phone.button("New request").click();
  await phone.radio("Correction").click();
  await phone.field("Check-in time").fill("06:48");
  await phone.field("Reason").fill("Ponsel mati di gerbang");
  await phone.portray("request-form");
  await phone.button("Send").click();
  await phone.button("Withdraw").waitFor();
  await phone.portray("requests");

  const page = await adminPage();
  await open(page, "Staff requests");
  await page.field("Search").fill("Ratna");
  await expect.poll(() => page.button("Approve").count()).toBe(1);
  await page.portray("staff-requests");
  await page.button("Approve").click();
  await phone.button("Withdraw").waitFor({ state: "detached" });

  await back(phone);
  await open(phone, "Attendance history");
  await phone.button(/^Thursday, 20 Mar.*In 06:48/).waitFor();
  await phone.portray("history");
  await phone.button(/^Tuesday, 18 Mar/).click();
  await phone.sees("Gerbang utama");
  await phone.portray("record");
});
