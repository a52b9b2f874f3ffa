import { randomInt } from "node:crypto";
import { createRequire } from "node:module";
import sharp from "sharp";
import { dateOf, instantOf } from "../../../../rules/schoolTime.js";
import { plainImage } from "../../../test/support/client.js";

export const GATE = { name: "Gerbang utama", lat: -5.1477, lng: 119.4327, radiusM: 100 };

const METRES_PER_DEGREE = 111_195;

/** A good reading, some metres north of the gate. */
export const readingAt = (metres = 10) => ({
  lat: GATE.lat + metres / METRES_PER_DEGREE,
  lng: GATE.lng,
  accuracyM: 12,
});

export const addGate = (school) => school.admin.post("/attendance/locations", GATE);

export const todayOf = (school) => dateOf(school.clock.now(), school.timeZone);

export const setTime = (school, time, date = todayOf(school)) =>
  school.clock.set(instantOf(date, time, school.timeZone));

export const currentCode = async (school, gate) =>
  (await school.admin.get(`/attendance/locations/${gate.id}/code`)).code;

export const scanBody = async (school, gate, changes) => ({
  direction: "in",
  code: await currentCode(school, gate),
  ...readingAt(),
  ...changes,
});

/** No face, and unlike any other. */
export const blankPhoto = () =>
  plainImage(40 + randomInt(40), 30 + randomInt(40), {
    r: randomInt(256),
    g: randomInt(256),
    b: randomInt(256),
  });

/** Scans and uploads, and returns the body of the check-in or check-out that would follow. */
export async function selfieBody(school, gate, person, { photo, ...scan } = {}) {
  const { ticket } = await person.post("/attendance/scans", await scanBody(school, gate, scan));
  const { key } = await person.upload("selfie", photo ?? (await blankPhoto()));
  return { ticket, selfieKey: key, ...readingAt() };
}

export const attend = async (school, gate, person, options = {}) =>
  person.post(
    `/attendance/check-${options.direction ?? "in"}`,
    await selfieBody(school, gate, person, options),
  );

const sample = (name) =>
  sharp(createRequire(import.meta.url).resolve(`@vladmandic/face-api/demo/${name}.jpg`));
const square = (left, top, size) => ({ left, top, width: size, height: size });

/** Real photos, cropped from the samples that the face-api package ships. */
export const PHOTOS = {
  reference: () =>
    sample("sample3")
      .extract(square(950, 120, 480))
      .toBuffer(),
  samePerson: async () =>
    sharp(
      await sample("sample3")
        .extract(square(980, 140, 420))
        .toBuffer(),
    )
      .flop()
      .modulate({ brightness: 1.15 })
      .toBuffer(),
  otherPerson: () =>
    sample("sample6")
      .extract(square(120, 380, 470))
      .toBuffer(),
  twoPeople: async () =>
    sharp(await PHOTOS.reference())
      .extend({ right: 470 })
      .composite([{ input: await PHOTOS.otherPerson(), left: 480, top: 0 }])
      .toBuffer(),
};
