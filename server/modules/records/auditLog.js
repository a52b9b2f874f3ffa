import { sql } from "kysely";
import { z } from "zod";
import { calendarDate, id, text, timestamp } from "../../../rules/inputs/fields.js";
import { DAY, instantOf } from "../../../rules/schoolTime.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { readSchool } from "../school/index.js";

const commaList = text(4000, 0).transform((list) => list.split(",").filter(Boolean));

const logQuery = pageQuery.extend({
  actions: commaList.optional(),
  // Actions are worded in the app, so it says which of them the search text matches.
  searchActions: commaList.default([]),
  personId: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});

const entryReply = z.object({
  id: z.string(),
  at: timestamp,
  action: z.string(),
  actorName: z.string().nullable(),
  personId: z.string().nullable(),
  personName: z.string().nullable(),
  examTitle: z.string().nullable(),
  reason: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
});

/** The app's texts write an action's dot as an underscore, and either form is taken. */
const isAction = (names) =>
  sql`replace(action, '.', '_') in (${sql.join(["", ...names.map((name) => name.replace(".", "_"))])})`;

function matching(eb, { search, searchActions }) {
  const idsIn = (table, column) =>
    eb.selectFrom(table).select("id").where(contains(column, search));
  return eb.or([
    isAction([search, ...searchActions]),
    eb("actorId", "in", idsIn("profiles", "name")),
    eb("personId", "in", idsIn("profiles", "name")),
    eb("examId", "in", idsIn("exams", "title")),
    contains("reason", search),
    contains(sql`coalesce(details ->> 'name', details ->> 'title')`, search),
  ]);
}

function filtersOf(eb, query, timeZone) {
  const { actions, personId, from, to, search } = query;
  const startOf = (date) => instantOf(date, "00:00", timeZone);
  return [
    actions && isAction(actions),
    personId && eb("personId", "=", personId),
    from && eb("at", ">=", startOf(from)),
    to && eb("at", "<", startOf(to) + DAY),
    search && matching(eb, query),
  ].filter(Boolean);
}

/** An exam's keys belong to its authors. */
function withoutKeys(entry) {
  const { from, to, ...details } = entry.details;
  return entry.action === "grade.key_corrected" ? { ...entry, details } : entry;
}

export function auditLogRoute(route, { db }) {
  route(
    "GET /audit-log",
    {
      summary: "Who did what, latest first. `actions` is a list with commas",
      allow: ["admin"],
      query: logQuery,
      reply: listOf(entryReply),
    },
    async ({ query }) => {
      const { timeZone } = await readSchool(db);
      const lookUp = (eb, table, column, by) =>
        eb.selectFrom(table).select(column).whereRef(`${table}.id`, "=", by);
      const entries = db
        .selectFrom("auditLog")
        .selectAll()
        .select((eb) => [
          lookUp(eb, "profiles", "name", "actorId").as("actorName"),
          lookUp(eb, "profiles", "name", "personId").as("personName"),
          lookUp(eb, "exams", "title", "examId").as("examTitle"),
        ])
        .where((eb) => eb.and(filtersOf(eb, query, timeZone)));
      const page = await readPage(entries, query, ["at", "id"], "desc");
      return { ...page, items: page.items.map(withoutKeys) };
    },
  );
}
