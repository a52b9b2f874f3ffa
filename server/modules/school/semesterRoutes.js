import { randomUUID } from "node:crypto";
import { z } from "zod";
import { semesterInput } from "../../../rules/inputs/school.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { refuse } from "./refusals.js";
import { changeRegister } from "./register.js";

const semesterReply = z.object({
  id: z.string(),
  name: z.string(),
  startsOn: z.string(),
  endsOn: z.string(),
});

async function requireFreeDates(db, { id, startsOn, endsOn }) {
  const other = await db
    .selectFrom("semesters")
    .select("name")
    .where("id", "!=", id)
    .where("startsOn", "<=", endsOn)
    .where("endsOn", ">=", startsOn)
    .executeTakeFirst();
  if (other) throw refuse.semesterOverlaps(other);
}

export function semesterRoutes(route, { db }) {
  const change = (request, verb, write) =>
    changeRegister(db, async (trx) => {
      const row = found(await write(trx).returningAll().executeTakeFirst());
      await requireFreeDates(trx, row);
      await audit(trx, request, { action: `semester.${verb}`, details: { name: row.name } });
      return row;
    });
  const saving = { allow: ["admin"], body: semesterInput, reply: semesterReply };

  route(
    "GET /semesters",
    {
      summary: "The school's semesters, latest first",
      allow: ROLES,
      query: pageQuery,
      reply: listOf(semesterReply),
    },
    ({ query }) =>
      readPage(db.selectFrom("semesters").selectAll(), query, ["startsOn", "id"], "desc"),
  );

  route("POST /semesters", { summary: "Add a semester", ...saving }, (request) =>
    change(request, "created", (trx) =>
      trx.insertInto("semesters").values({ id: randomUUID(), ...request.body }),
    ),
  );

  route("PUT /semesters/:id", { summary: "Change a semester", ...saving }, (request) =>
    change(request, "changed", (trx) =>
      trx.updateTable("semesters").set(request.body).where("id", "=", request.params.id),
    ),
  );

  route(
    "DELETE /semesters/:id",
    {
      summary: "Remove a semester, which only names a range of dates",
      allow: ["admin"],
      reply: DONE,
    },
    (request) =>
      change(request, "deleted", (trx) =>
        trx.deleteFrom("semesters").where("id", "=", request.params.id),
      ),
  );
}
