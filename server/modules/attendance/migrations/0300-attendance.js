import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

const COORDINATE = required("double precision");
const photo = link("media", { nullable: true, onDelete: "set null" });

/** What a scan establishes. A ticket holds it until the selfie turns it into evidence. */
const scan = {
  id: key,
  profileId: partOf("profiles"),
  direction: required("text"),
  date: required("text"),
  scannedAt: required("bigint"),
  deviceId: required("text"),
  lat: COORDINATE,
  lng: COORDINATE,
  accuracyM: required("integer"),
  distanceM: required("integer"),
  flags: required("json"),
};

const decision = {
  decidedBy: optional("text"),
  decidedAt: optional("bigint"),
  note: optional("text"),
};

export async function up(db) {
  await createTable(
    db,
    "attendanceLocations",
    {
      id: key,
      name: required("text"),
      lat: COORDINATE,
      lng: COORDINATE,
      radiusM: required("integer"),
      qrSecret: required("text"),
      // Null while no printed code is valid. Apart from qrSecret, so that either can be revoked alone.
      printSecret: optional("text"),
      displayKey: optional("text"),
      active: required("boolean"),
      createdAt: required("bigint"),
    },
    { unique: [["displayKey"]] },
  );
  await createTable(
    db,
    "attendanceTickets",
    { ...scan, locationId: partOf("attendanceLocations") },
    { indexes: [["scannedAt"]] },
  );
  await createTable(
    db,
    "attendanceRecords",
    {
      id: key,
      profileId: partOf("profiles"),
      date: required("text"),
      checkInAt: required("bigint"),
      checkOutAt: optional("bigint"),
      lateMin: required("integer"),
      inCorrected: required("boolean", false),
      outCorrected: required("boolean", false),
    },
    { unique: [["profileId", "date"]], indexes: [["date", "id"]] },
  );
  await createTable(
    db,
    "attendanceEvidence",
    {
      ...scan,
      recordId: partOf("attendanceRecords"),
      locationId: link("attendanceLocations"),
      selfieKey: photo,
      // Outlives the photo, so that an old one is still known when it is sent again.
      selfieSha: optional("text"),
      faceCheckedAt: optional("bigint"),
      faceDistance: optional("double precision"),
      // Null, "flagged", "approved" or "rejected".
      review: optional("text"),
      ...decision,
    },
    {
      unique: [["recordId", "direction"]],
      indexes: [
        ["review", "scannedAt", "id"],
        ["date", "deviceId"],
        ["profileId", "scannedAt"],
        ["selfieSha"],
        ["selfieKey"],
        ["locationId"],
      ],
    },
  );
  await createTable(
    db,
    "attendanceFaces",
    {
      profileId: partOf("profiles"),
      // Null until asked, then "agreed" or "declined".
      consent: optional("text"),
      referenceKey: photo,
      template: optional("json"),
      confirmedAt: optional("bigint"),
    },
    { primaryKey: ["profileId"], indexes: [["referenceKey"]] },
  );
  await createTable(
    db,
    "attendanceRequests",
    {
      id: key,
      profileId: partOf("profiles"),
      kind: required("text"),
      fromDate: required("text"),
      toDate: required("text"),
      checkInTime: optional("text"),
      checkOutTime: optional("text"),
      reason: required("text"),
      photoKey: photo,
      status: required("text"),
      createdAt: required("bigint"),
      ...decision,
    },
    { indexes: [["profileId", "toDate"], ["status", "toDate"], ["createdAt", "id"], ["photoKey"]] },
  );
  await createTable(db, "attendanceHours", {
    id: key,
    name: required("text"),
    profileId: link("profiles", { nullable: true, onDelete: "cascade" }),
    weekdays: required("json"),
    fromDate: optional("text"),
    toDate: optional("text"),
    isOff: required("boolean"),
    workStart: required("text"),
    checkOutEarliest: required("text"),
    createdAt: required("bigint"),
  });
  await createTable(
    db,
    "attendanceHolidays",
    {
      id: key,
      name: required("text"),
      fromDate: required("text"),
      toDate: required("text"),
      createdAt: required("bigint"),
    },
    { indexes: [["toDate"]] },
  );
}
