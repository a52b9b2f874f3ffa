import { randomUUID } from "node:crypto";
import { z } from "zod";
import { holidayInput, hoursRuleInput, settingsInput } from "../../../rules/inputs/attendance.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { writeSetting } from "../../platform/settings.js";
import { readAttendanceSettings, SETTINGS_NAME } from "./calendar.js";
import { requireEmployee } from "./people.js";

const allow = ["admin"];
const maybeText = z.string().nullable();
const times = { workStart: z.string(), checkOutEarliest: z.string() };

const settingsReply = z.object({
  ...times,
  lateGraceMin: z.number(),
  workdays: z.array(z.number()),
  selfieKeepDays: z.number(),
  headName: maybeText,
  headNumber: maybeText,
});
const holidayReply = z.object({
  id: z.string(),
  name: z.string(),
  fromDate: maybeText,
  toDate: maybeText,
});
const hoursReply = holidayReply.extend({
  ...times,
  profileId: maybeText,
  weekdays: z.array(z.number()),
  isOff: z.boolean(),
});

const LISTS = [
  {
    path: "/attendance/hours",
    table: "attendanceHours",
    noun: "hours",
    order: "createdAt",
    body: hoursRuleInput,
    reply: hoursReply,
    toRow: (rule) => ({ ...rule, weekdays: JSON.stringify(rule.weekdays) }),
  },
  {
    path: "/attendance/holidays",
    table: "attendanceHolidays",
    noun: "holiday",
    order: "fromDate",
    body: holidayInput,
    reply: holidayReply,
    toRow: (holiday) => holiday,
  },
];

function listRoutes(route, db, { path, table, noun, order, body, reply, toRow }) {
  const write = (verb, queryOf) => (request) =>
    db.transaction().execute(async (trx) => {
      await requireEmployee(trx, request.body?.profileId);
      const row = found(await queryOf(trx, request).returningAll().executeTakeFirst());
      const { id, createdAt, profileId, ...details } = row;
      await audit(trx, request, { action: `${noun}.${verb}`, personId: profileId, details });
      return row;
    });

  route(
    `GET ${path}`,
    { summary: `The ${noun} entries, latest first`, allow, query: pageQuery, reply: listOf(reply) },
    ({ query }) => readPage(db.selectFrom(table).selectAll(), query, [order, "id"], "desc"),
  );
  route(
    `POST ${path}`,
    { summary: `Add a ${noun} entry`, allow, body, reply },
    write("saved", (trx, request) =>
      trx
        .insertInto(table)
        .values({ ...toRow(request.body), id: randomUUID(), createdAt: request.now }),
    ),
  );
  route(
    `PUT ${path}/:id`,
    { summary: `Change a ${noun} entry`, allow, body, reply },
    write("saved", (trx, request) =>
      trx.updateTable(table).set(toRow(request.body)).where("id", "=", request.params.id),
    ),
  );
  route(
    `DELETE ${path}/:id`,
    { summary: `Delete a ${noun} entry`, allow, reply: DONE },
    write("deleted", (trx, request) => trx.deleteFrom(table).where("id", "=", request.params.id)),
  );
}

export function calendarRoutes(route, { db }) {
  for (const list of LISTS) listRoutes(route, db, list);

  route(
    "GET /attendance/settings",
    { summary: "The usual working hours", allow, reply: settingsReply },
    () => readAttendanceSettings(db),
  );

  route(
    "PUT /attendance/settings",
    { summary: "Change the usual working hours", allow, body: settingsInput, reply: settingsReply },
    (request) =>
      db.transaction().execute(async (trx) => {
        await writeSetting(trx, SETTINGS_NAME, request.body);
        await audit(trx, request, { action: "attendance.settings_changed", details: request.body });
        return request.body;
      }),
  );
}
