import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { addDays, MINUTE } from "../rules/schoolTime.js";
import {
  addGate,
  attend,
  PHOTOS,
  readingAt,
  setTime,
  todayOf,
} from "../server/modules/attendance/test/support.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";
import { freshFrames, showToCamera, withFakeCameras } from "./support/fakeCamera.js";

const visit = driveChromium();
let school, gate, displayPath;
beforeAll(async () => {
  // The clock stands still, so that the times on the screen are known.
  school = await openSchool();
  gate = await addGate(school);
  const { displayUrl } = await school.admin.post(`/attendance/locations/${gate.id}/display`);
  displayPath = displayUrl.replace(school.url, "");
});
beforeEach(() => setTime(school, "06:55", addDays(todayOf(school), 1)));
afterAll(() => school.close());

function phoneOf(person, metres, options) {
  const { lat, lng, accuracyM } = readingAt(metres);
  return visit(school, {
    as: person,
    permissions: ["geolocation"],
    geolocation: { latitude: lat, longitude: lng, accuracy: accuracyM },
    prepare: withFakeCameras,
    ...options,
  });
}

async function codeOn(display) {
  const picture = display.getByRole("img", { name: "Kode QR presensi" });
  await picture.locator("svg").waitFor();
  return picture;
}

/** Points the phone's rear camera at what the gate's display shows now. */
async function aimAtDisplay(phone) {
  const display = await visit(school, { path: displayPath });
  await showToCamera(phone, "environment", await (await codeOn(display)).screenshot());
  await display.close();
}

async function takePhoto(phone, photo) {
  await phone.sees("Your face in the oval");
  if (photo) await showToCamera(phone, "user", await photo());
  await freshFrames(phone);
  await phone.button("Take the photo").click();
}

/** Moves the server's clock and the page's on. Coming back into view then makes the page ask again. */
function passTime(page, ms) {
  school.clock.advance(ms);
  return page.evaluate((passed) => {
    const before = performance.now.bind(performance);
    performance.now = () => before() + passed;
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  }, ms);
}

const recordOf = async (person) => (await person.get("/attendance/today")).record;

test("Acceptance 6: Check-in on time, and Acceptance 8: Double check-in", async () => {
  const fetched = [];
  const phone = await phoneOf(school.staff, 10);
  phone.on("request", (request) => fetched.push(request.url()));
  await phone.tab("Attendance").click();
  await phone.sees("Starts 07:00 · out from 13:00");
  expect(fetched.join()).not.toMatch(/\.(wasm|bin)/);
  await phone.button("Check in").last().click();
  await phone.sees("Location found (±12 m)");
  await phone.portray("scanner");
  await aimAtDisplay(phone);
  await phone.sees(/Selfies are deleted after 90 days/);
  await phone.portray("consent");
  await phone.button("I agree").click();

  await takePhoto(phone);
  await phone.sees("Face not detected, retake");
  await showToCamera(phone, "user", await PHOTOS.reference());
  await phone.portray("selfie");
  await takePhoto(phone);
  await phone.sees("Recorded 06:55");
  await phone.portray("recorded");
  await school.settle();
  const record = await recordOf(school.staff);
  expect(record).toMatchObject({ status: "on_time", distanceM: 10 });
  expect((await school.staff.get("/attendance/face")).referenceKey).toBe(record.inSelfieKey);

  await phone.button("Done").click();
  await phone.sees("On time");
  await phone.portray("attendance");
  setTime(school, "07:30");
  await aimAtDisplay(phone);
  await phone.button("Check in").last().click();
  await phone.getByRole("dialog").getByText("Already checked in 06:55").waitFor();
  expect((await recordOf(school.staff)).checkInAt).toBe(record.checkInAt);
});

test("Acceptance 7: Out of range", async () => {
  const phone = await phoneOf(school.teacher, 300);
  await phone.sees("Not yet");
  await phone.portray("home");
  await aimAtDisplay(phone);
  await phone.button("Check in").click();
  await phone.sees("Move closer to the location");
  await phone.sees("You are 300 m away. The limit is 100 m.");
  await phone.portray("out-of-range");
  expect(await recordOf(school.teacher)).toBeNull();

  const { lat, lng } = readingAt(20);
  await phone.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
  await phone.button("Try again").click();
  await phone.sees("Face matching");
});

test("Acceptance 11: Denied camera permission", async () => {
  const phone = await phoneOf(school.teacher, 10, { prepare: undefined });
  await phone.button("Check in").click();
  await phone.sees(/The camera scans the QR code and takes your selfie/);
  await phone.portray("denied");
  await phone.button("Open Settings").click();
  await phone.sees(/Allow Camera and Location/);
});

test("a selfie that could not be sent survives a reload, and keeps the scan's time", async () => {
  const { counselor } = school;
  await counselor.put("/attendance/face", { consent: "agreed" });
  await attend(school, gate, counselor);
  setTime(school, "13:05");
  const phone = await phoneOf(counselor, 10);
  await phone.route("**/api/media", (route) => route.abort());
  await aimAtDisplay(phone);
  await phone.button("Check out").click();
  await takePhoto(phone, PHOTOS.otherPerson);
  await phone.sees("Not sent yet");
  await phone.portray("unsent");

  await phone.goto("/");
  await phone.unroute("**/api/media");
  school.clock.advance(10 * MINUTE);
  await phone.sees("Your selfie from 13:05 is not sent yet");
  await phone.button("Send").click();
  await phone.sees("Recorded 13:05");
  expect(await recordOf(counselor)).toMatchObject({ status: "flagged", flags: ["late_selfie"] });
});

test("the display moves on to a valid code with the network down, and stops when revoked", async () => {
  const display = await visit(school, {
    path: displayPath,
    viewport: LAPTOP,
  });
  const drawing = async () => (await codeOn(display)).innerHTML();
  const before = await drawing();
  await display.portray("display");
  await display.context().setOffline(true);
  await passTime(display, 5 * MINUTE);
  await display.sees("Luring – kode ini tetap berlaku");
  expect(await drawing()).not.toBe(before);

  const phone = await phoneOf(school.otherTeacher, 10);
  await showToCamera(phone, "environment", await (await codeOn(display)).screenshot());
  await phone.button("Check in").click();
  await phone.sees("Face matching");

  await school.admin.delete(`/attendance/locations/${gate.id}/display`);
  await display.context().setOffline(false);
  await passTime(display, MINUTE);
  await display.sees(/Tautan layar ini tidak berlaku/);
});
