export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Indonesia keeps no summer time, so a zone is a fixed offset and needs no Intl on the phone. */
export const TIME_ZONES = {
  "Asia/Jakarta": { offsetMin: 420, label: "WIB" },
  "Asia/Pontianak": { offsetMin: 420, label: "WIB" },
  "Asia/Makassar": { offsetMin: 480, label: "WITA" },
  "Asia/Jayapura": { offsetMin: 540, label: "WIT" },
};

export const DEFAULT_TIME_ZONE = "Asia/Jakarta";

const offsetOf = (timeZone) => TIME_ZONES[timeZone].offsetMin * MINUTE;
const wallClock = (instant, timeZone) => new Date(instant + offsetOf(timeZone)).toISOString();

/** The school's calendar date of an instant, as YYYY-MM-DD. */
export const dateOf = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

/** The school's clock time of an instant, as HH:MM. */
export const timeOf = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export const instantOf = (date, time, timeZone) =>
  Date.parse(`${date}T${time}:00Z`) - offsetOf(timeZone);

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
