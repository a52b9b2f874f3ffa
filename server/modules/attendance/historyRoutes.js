import { z } from "zod";
import { boardStateOf, datesOfMonth, totalsOf } from "../../../rules/attendance/days.js";
import { monthInput } from "../../../rules/inputs/attendance.js";
import { id } from "../../../rules/inputs/fields.js";
import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { found } from "../../platform/refusals.js";
import { selectEvidence } from "./evidence.js";
import { readLedger } from "./ledger.js";
import { visibleProfileId } from "./people.js";
import { recordOf, selectRecords } from "./records.js";
import { dayReply, evidenceReply, recordReply, totalsReply } from "./replies.js";
import { readEarliestCheckOut } from "./scanning.js";

const allow = EMPLOYEE_ROLES;
const todayAlone = (today) => [today];

export function historyRoutes(route, { db }) {
  route(
    "GET /attendance/today",
    {
      summary: "One's own hours and record today",
      allow,
      reply: dayReply.extend({ checkOutFrom: z.string().nullable() }),
    },
    async ({ caller, now }) => {
      const { today, people } = await readLedger(db, {
        datesOf: todayAlone,
        profileId: caller.id,
        now,
      });
      return {
        ...people[0].days[0],
        checkOutFrom: await readEarliestCheckOut(db, caller.id, today),
      };
    },
  );

  route(
    "GET /attendance/board",
    {
      summary: "Where every employee stands today",
      allow: ["admin"],
      reply: z.object({
        date: z.string(),
        people: z.array(
          dayReply.extend({
            id: z.string(),
            name: z.string(),
            role: z.string(),
            state: z.string(),
          }),
        ),
      }),
    },
    async ({ now }) => {
      const { today, people } = await readLedger(db, { datesOf: todayAlone, now });
      return {
        date: today,
        people: people.map(({ days: [day], ...person }) => ({
          ...person,
          ...day,
          state: boardStateOf(day),
        })),
      };
    },
  );

  route(
    "GET /attendance/history",
    {
      summary: "Each day of a month, one's own or, for an admin, anyone's",
      allow,
      query: z.object({ month: monthInput, profileId: id.optional() }),
      reply: z.object({ name: z.string(), days: z.array(dayReply), totals: totalsReply }),
    },
    async ({ caller, query, now }) => {
      const profileId = visibleProfileId(caller, query.profileId);
      const { today, people } = await readLedger(db, {
        datesOf: () => datesOfMonth(query.month),
        profileId,
        now,
      });
      const { name, days } = found(people[0]);
      return { name, days, totals: totalsOf(days, today) };
    },
  );

  route(
    "GET /attendance/records",
    {
      summary: "One's own records or, for an admin, everyone's. Newest first",
      allow,
      query: pageQuery.extend({ month: monthInput.optional(), profileId: id.optional() }),
      reply: listOf(recordReply),
    },
    async ({ caller, query }) => {
      const profileId =
        caller.role === "admin" ? query.profileId : visibleProfileId(caller, query.profileId);
      const records = selectRecords(db)
        .$if(Boolean(profileId), (all) => all.where("record.profileId", "=", profileId))
        .$if(Boolean(query.month), (all) =>
          all
            .where("record.date", ">=", `${query.month}-01`)
            .where("record.date", "<=", `${query.month}-31`),
        );
      const page = await readPage(records, query, ["record.date", "record.id"], "desc");
      return { ...page, items: page.items.map(recordOf) };
    },
  );

  route(
    "GET /attendance/records/:id",
    {
      summary: "A record with its evidence",
      allow,
      reply: recordReply.extend({
        name: z.string(),
        category: z.string(),
        evidence: z.array(evidenceReply),
      }),
    },
    async ({ caller, params, now }) => {
      const { profileId, date } = found(
        await db
          .selectFrom("attendanceRecords")
          .selectAll()
          .where("id", "=", params.id)
          .executeTakeFirst(),
      );
      visibleProfileId(caller, profileId);
      const { people } = await readLedger(db, { datesOf: () => [date], profileId, now });
      const { name, days } = found(people[0]);
      const evidence = await selectEvidence(db)
        .where("recordId", "=", params.id)
        .orderBy("direction")
        .execute();
      return { ...days[0].record, name, category: days[0].category, evidence };
    },
  );
}
