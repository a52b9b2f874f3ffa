import { DEFAULT_SETTINGS } from "../../../rules/attendance/hours.js";
import { readSetting } from "../../platform/settings.js";
import { readSchool } from "../school/index.js";

export const SETTINGS_NAME = "attendance";

export const readAttendanceSettings = async (db) => ({
  ...DEFAULT_SETTINGS,
  ...(await readSetting(db, SETTINGS_NAME)),
});

/** Narrows a query of rows with `fromDate` and `toDate` to those that touch a span. */
export const touching = (fromDate, toDate) => (query) =>
  query.where("toDate", ">=", fromDate).where("fromDate", "<=", toDate);

/** All that decides who works when, between two dates. */
export const readCalendar = async (db, fromDate, toDate = fromDate) => ({
  settings: await readAttendanceSettings(db),
  rules: await db.selectFrom("attendanceHours").selectAll().orderBy("id").execute(),
  holidays: await db
    .selectFrom("attendanceHolidays")
    .selectAll()
    .$call(touching(fromDate, toDate))
    .orderBy("fromDate")
    .execute(),
});

export const readTimeZone = async (db) => (await readSchool(db)).timeZone;
