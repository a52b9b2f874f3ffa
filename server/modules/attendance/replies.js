import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";

const text = z.string();
const maybeText = text.nullable();
const maybeNumber = z.number().nullable();

export const locationReply = z.object({
  id: text,
  name: text,
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  active: z.boolean(),
  isPrinted: z.boolean(),
  displayUrl: maybeText,
});

export const recordReply = z.object({
  id: text,
  profileId: text,
  date: text,
  checkInAt: timestamp,
  checkOutAt: timestamp.nullable(),
  locationId: maybeText,
  inSelfieKey: maybeText,
  outSelfieKey: maybeText,
  inLat: maybeNumber,
  inLng: maybeNumber,
  outLat: maybeNumber,
  outLng: maybeNumber,
  distanceM: maybeNumber,
  status: z.enum(["on_time", "late", "flagged", "approved", "rejected"]),
  lateMin: z.number(),
  flags: z.array(text),
  inReview: maybeText,
  outReview: maybeText,
  inCorrected: z.boolean(),
  outCorrected: z.boolean(),
});

export const evidenceReply = z.object({
  id: text,
  recordId: text,
  profileId: text,
  name: text,
  direction: text,
  scannedAt: timestamp,
  locationName: text,
  distanceM: z.number(),
  accuracyM: z.number(),
  selfieKey: maybeText,
  referenceKey: maybeText,
  faceDistance: maybeNumber,
  flags: z.array(text),
  review: maybeText,
  note: maybeText,
});

export const dayReply = z.object({
  date: text,
  category: text,
  holiday: maybeText,
  hours: z.object({ workStart: text, lateGraceMin: z.number(), checkOutEarliest: text }).nullable(),
  record: recordReply.nullable(),
});

export const totalsReply = z.record(text, z.number());

export const requestReply = z.object({
  id: text,
  profileId: text,
  name: text,
  kind: text,
  fromDate: text,
  toDate: text,
  checkInTime: maybeText,
  checkOutTime: maybeText,
  reason: text,
  photoKey: maybeText,
  status: z.enum(["pending", "approved", "rejected"]),
  note: maybeText,
  createdAt: timestamp,
});

export const faceReply = z.object({
  consent: maybeText,
  referenceKey: maybeText,
  confirmedAt: timestamp.nullable(),
});
