import { MINUTE } from "../schoolTime.js";

export const PRINTED_SLOT = 0;

const CODE = /^attn:([0-9a-f-]{36}):(0|[1-9]\d{0,11}):([0-9a-f]{32})$/;

export const timeslotOf = (instant) => Math.floor(instant / MINUTE);

export const writeCode = ({ locationId, timeslot, hmac }) =>
  `attn:${locationId}:${timeslot}:${hmac}`;

/** The parts of an attendance code, or undefined for any other text. */
export function readCode(text) {
  const [, locationId, timeslot, hmac] = CODE.exec(text) ?? [];
  return locationId && { locationId, timeslot: Number(timeslot), hmac };
}

export const isSlotCurrent = (timeslot, now) => Math.abs(timeslot - timeslotOf(now)) <= 1;
