import { daysOf } from "../../../rules/attendance/days.js";
import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { dateOf } from "../../../rules/schoolTime.js";
import { groupedBy } from "../../platform/database/queries.js";
import { readCalendar, readTimeZone, touching } from "./calendar.js";
import { recordOf, selectRecords } from "./records.js";

const selectEmployees = (db) =>
  db
    .selectFrom("profiles")
    .select(["id", "name", "role", "employeeNumber", "active", "createdAt"])
    .select((person) =>
      person
        .selectFrom("attendanceRecords")
        .select("date")
        .whereRef("profileId", "=", "profiles.id")
        .orderBy("date", "desc")
        .limit(1)
        .as("lastDate"),
    )
    .where("role", "in", EMPLOYEE_ROLES)
    .orderBy("name")
    .orderBy("id");

/**
 * Every employee's days, or one's, over the dates that `datesOf(today)` gives. Nobody is absent until
 * the day after both they and a location were added, nor after their last record once deactivated.
 */
export async function readLedger(db, { datesOf, profileId, now }) {
  const timeZone = await readTimeZone(db);
  const today = dateOf(now, timeZone);
  const dates = datesOf(today);
  const [first, last] = [dates[0], dates.at(-1)];
  const whose = (column) => (query) => (profileId ? query.where(column, "=", profileId) : query);

  const calendar = await readCalendar(db, first, last);
  const firstLocation = await db
    .selectFrom("attendanceLocations")
    .select("createdAt")
    .orderBy("createdAt")
    .executeTakeFirst();
  const employees = await selectEmployees(db).$call(whose("id")).execute();
  const records = await selectRecords(db)
    .where("record.date", ">=", first)
    .where("record.date", "<=", last)
    .$call(whose("record.profileId"))
    .execute();
  const requests = await db
    .selectFrom("attendanceRequests")
    .select(["profileId", "kind", "fromDate", "toDate"])
    .where("status", "=", "approved")
    .$call(touching(first, last))
    .$call(whose("profileId"))
    .execute();
  const recordsOf = groupedBy(records.map(recordOf), "profileId");
  const requestsOf = groupedBy(requests, "profileId");

  const wasEmployed = ({ id, active, createdAt, lastDate }) =>
    recordsOf.has(id) ||
    requestsOf.has(id) ||
    (dateOf(createdAt, timeZone) <= last && (active || lastDate >= first));

  const people = employees
    .filter((employee) => profileId || wasEmployed(employee))
    .map((employee) => {
      const countedAfter = dateOf(
        Math.max(employee.createdAt, firstLocation?.createdAt ?? now),
        timeZone,
      );
      const person = {
        id: employee.id,
        records: recordsOf.get(employee.id) ?? [],
        requests: requestsOf.get(employee.id) ?? [],
        countedAfter,
        countedUntil: employee.active ? null : (employee.lastDate ?? countedAfter),
      };
      return { ...employee, days: daysOf(calendar, person, dates, today) };
    });
  return { today, dates, people, settings: calendar.settings };
}
