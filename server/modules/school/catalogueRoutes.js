import { randomUUID } from "node:crypto";
import { z } from "zod";
import { classInput, subjectInput } from "../../../rules/inputs/school.js";
import { ROLES, TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { isUniqueViolation } from "../../platform/database/faults.js";
import { contains } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { defineRefusals } from "../../platform/refusals.js";

const refuse = defineRefusals({
  nameTaken: [409, "Nama ini sudah dipakai", "This name is already in use", "name"],
});

const subjectReply = z.object({ id: z.string(), name: z.string() });
const classReply = subjectReply.extend({
  year: z.number(),
  homeroomTeacherId: z.string().nullable(),
});

const CATALOGUES = [
  { table: "classes", noun: "class", input: classInput, reply: classReply },
  { table: "subjects", noun: "subject", input: subjectInput, reply: subjectReply },
];

const requireTeacher = (db, { homeroomTeacherId }) =>
  requireRows(db, {
    table: "profiles",
    ids: [homeroomTeacherId],
    field: "homeroomTeacherId",
    narrow: (query) => query.where("role", "in", TEACHING_ROLES),
  });

function explainTakenName(error) {
  throw isUniqueViolation(error) ? refuse.nameTaken() : error;
}

/** Classes and subjects are both short lists of names that an admin keeps. */
export function catalogueRoutes(route, { db }) {
  for (const { table, noun, input, reply } of CATALOGUES) {
    route(
      `GET /${table}`,
      { summary: `The current ${table}`, allow: ROLES, query: pageQuery, reply: listOf(reply) },
      ({ query }) => {
        const current = db.selectFrom(table).selectAll().where("archivedAt", "is", null);
        return readPage(
          query.search ? current.where(contains("name", query.search)) : current,
          query,
          ["name", "id"],
        );
      },
    );

    route(
      `POST /${table}`,
      { summary: `Add a ${noun}`, allow: ["admin"], body: input, reply },
      (request) =>
        db.transaction().execute(async (trx) => {
          await requireTeacher(trx, request.body);
          const row = { id: randomUUID(), ...request.body };
          await trx.insertInto(table).values(row).execute().catch(explainTakenName);
          await audit(trx, request, { action: `${noun}.created`, details: { name: row.name } });
          return row;
        }),
    );
  }
}
