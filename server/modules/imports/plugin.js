import { z } from "zod";
import { text } from "../../../rules/inputs/fields.js";
import { readImportUpload } from "../../platform/files/index.js";
import { sendSpreadsheet } from "../../platform/http/downloads.js";
import { checked, FILE } from "../../platform/http/routes.js";
import { describePlan, STATUSES, storeImport } from "./importing.js";
import { people } from "./people/index.js";
import { timetable } from "./timetable/index.js";

const previewFields = z.object({ replace: z.stringbool().default(false) });
const confirmFields = previewFields.extend({ fingerprint: text(100) });

const outcomeReply = z.object({
  counts: z.record(z.enum(STATUSES), z.number()),
  newNames: z.array(z.string()),
});

const previewReply = outcomeReply.extend({
  fingerprint: z.string(),
  rows: z.array(
    z.object({
      sheet: z.string().nullable(),
      row: z.number().nullable(),
      status: z.enum(STATUSES),
      label: z.string(),
      detail: z.string().optional(),
      role: z.string().optional(),
      weekday: z.number().optional(),
      changes: z.array(
        z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() }),
      ),
      messages: z.array(z.string()),
    }),
  ),
});

/** The file is sent again to confirm, so the columns that the school does not need are never kept. */
function importRoutes(route, { db, realtime }, kind) {
  const path = `/imports/${kind.name}`;
  const allow = ["admin"];
  async function readRequest(request, schema) {
    const { bytes, fields } = await readImportUpload(request);
    return { options: checked(schema, fields), rows: await kind.read(bytes) };
  }

  route(
    `GET ${path}/template`,
    { summary: `An XLSX file to fill with ${kind.name}`, allow, reply: FILE },
    (request, reply) => {
      const [headings, ...examples] = kind.template;
      return sendSpreadsheet(reply, {
        fileName: `${kind.name}.xlsx`,
        rows: [headings.map((bold) => ({ bold })), ...examples],
        widths: headings.map(() => 24),
      });
    },
  );

  route(
    `POST ${path}/preview`,
    {
      summary: "What an XLSX or CSV `file` (multipart) would add, change and refuse",
      allow,
      reply: previewReply,
    },
    async (request) => {
      const { rows, options } = await readRequest(request, previewFields);
      return describePlan(await kind.plan(db, rows, options), request.language);
    },
  );

  route(
    `POST ${path}`,
    {
      summary:
        "Store a previewed file: multipart, with the preview's `fingerprint` and then `file`",
      allow,
      reply: outcomeReply,
    },
    async (request) => {
      const { rows, options } = await readRequest(request, confirmFields);
      const { plan, changedIds } = await storeImport(db, request, kind, rows, options);
      realtime.recheck(changedIds);
      return describePlan(plan, request.language);
    },
  );
}

export function mount(route, platform) {
  for (const kind of [people, timetable]) importRoutes(route, platform, kind);
}
