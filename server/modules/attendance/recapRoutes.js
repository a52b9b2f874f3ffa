import { z } from "zod";
import { datesOfMonth, totalsOf } from "../../../rules/attendance/days.js";
import { recapSheetOf } from "../../../rules/attendance/recapSheet.js";
import { monthInput } from "../../../rules/inputs/attendance.js";
import { say } from "../../../rules/language.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { sendSpreadsheet } from "../../platform/http/downloads.js";
import { FILE } from "../../platform/http/routes.js";
import { readSchool } from "../school/index.js";
import { readLedger } from "./ledger.js";
import { totalsReply } from "./replies.js";

const GROUPS = { teachers: TEACHING_ROLES, staff: ["staff", "admin"] };
const TITLE = ["Rekap presensi {{month}}", "Attendance recap {{month}}"];

const query = z.object({ month: monthInput, group: z.enum(Object.keys(GROUPS)).optional() });
const maybeText = z.string().nullable();

const recapReply = z.object({
  dates: z.array(z.string()),
  headName: maybeText,
  headNumber: maybeText,
  people: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      employeeNumber: maybeText,
      categories: z.array(z.string()),
      totals: totalsReply,
    }),
  ),
});

async function readRecap(db, { query: { month, group }, now }) {
  const { today, dates, people, settings } = await readLedger(db, {
    datesOf: () => datesOfMonth(month),
    now,
  });
  return {
    ...settings,
    dates,
    people: people
      .filter(({ role }) => !group || GROUPS[group].includes(role))
      .map(({ days, ...person }) => ({
        ...person,
        categories: days.map(({ category }) => category),
        totals: totalsOf(days, today),
      })),
  };
}

export function recapRoutes(route, { db }) {
  route(
    "GET /attendance/recap",
    {
      summary: "A month's category for every person and day, with totals",
      allow: ["admin"],
      query,
      reply: recapReply,
    },
    (request) => readRecap(db, request),
  );

  route(
    "GET /attendance/recap.xlsx",
    { summary: "The same, as a spreadsheet", allow: ["admin"], query, reply: FILE },
    async (request, reply) => {
      const recap = await readRecap(db, request);
      const { headings, rows, sums, legend } = recapSheetOf(recap, request.language);
      const title = say(TITLE, request.language, request.query);
      const bold = (cells) => cells.map((cell) => (cell === null ? null : { bold: cell }));
      return sendSpreadsheet(reply, {
        fileName: `${title}.xlsx`,
        rows: [
          bold([`${title} – ${(await readSchool(db)).name}`]),
          bold(headings),
          ...rows,
          bold(sums),
          [legend],
        ],
        widths: [4, 30, 21, ...headings.slice(3).map((heading) => Math.max(4, heading.length + 2))],
      });
    },
  );
}
