import { randomUUID } from "node:crypto";
import { z } from "zod";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { isForeignKeyViolation, isUniqueViolation } from "../../platform/database/faults.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { refuse } from "./refusals.js";
import { changeRegister } from "./register.js";

const listQuery = pageQuery.extend({
  state: z.enum(["current", "archived", "all"]).default("current"),
});

function explainTakenName(error) {
  throw isUniqueViolation(error) ? refuse.nameTaken() : error;
}

export function catalogueRoutes(route, { db }, catalogue) {
  const { table, noun, input, reply, select, checkInput, checkRetiring } = catalogue;
  const readOne = async (from, id) =>
    found(await select(from).where("id", "=", id).executeTakeFirst());

  /** `write(trx)` returns the row's id. */
  const save = (request, verb, write) =>
    changeRegister(db, async (trx) => {
      const row = await readOne(trx, await write(trx).catch(explainTakenName));
      await audit(trx, request, { action: `${noun}.${verb}`, details: { name: row.name } });
      return row;
    });

  async function update(trx, id, values) {
    await trx.updateTable(table).set(values).where("id", "=", id).execute();
    return id;
  }

  route(
    `GET /${table}`,
    {
      summary: `The current ${table}, or by \`state\` the archived ones or all`,
      allow: ROLES,
      query: listQuery,
      reply: listOf(reply),
    },
    ({ query }) => {
      let rows = select(db);
      if (query.state !== "all")
        rows = rows.where("archivedAt", query.state === "current" ? "is" : "is not", null);
      if (query.search) rows = rows.where(contains("name", query.search));
      return readPage(rows, query, ["name", "id"]);
    },
  );

  route(`GET /${table}/:id`, { summary: `One ${noun}`, allow: ROLES, reply }, ({ params }) =>
    readOne(db, params.id),
  );

  route(
    `POST /${table}`,
    { summary: `Add a ${noun}`, allow: ["admin"], body: input, reply },
    (request) =>
      save(request, "created", async (trx) => {
        await checkInput?.(trx, request.body);
        const id = randomUUID();
        await trx
          .insertInto(table)
          .values({ id, ...request.body })
          .execute();
        return id;
      }),
  );

  route(
    `PUT /${table}/:id`,
    { summary: `Change a ${noun}`, allow: ["admin"], body: input, reply },
    (request) =>
      save(request, "changed", async (trx) => {
        await checkInput?.(trx, request.body);
        return update(trx, request.params.id, request.body);
      }),
  );

  route(
    `PUT /${table}/:id/archive`,
    { summary: `Take a ${noun} out of use, and keep its history`, allow: ["admin"], reply },
    (request) =>
      save(request, "archived", async (trx) => {
        const row = await readOne(trx, request.params.id);
        checkRetiring?.(row);
        return update(trx, row.id, { archivedAt: row.archivedAt ?? request.now });
      }),
  );

  route(
    `DELETE /${table}/:id/archive`,
    { summary: `Bring an archived ${noun} back into use`, allow: ["admin"], reply },
    (request) =>
      save(request, "restored", (trx) => update(trx, request.params.id, { archivedAt: null })),
  );

  route(
    `DELETE /${table}/:id`,
    { summary: `Delete a ${noun} that nothing refers to`, allow: ["admin"], reply: DONE },
    (request) =>
      changeRegister(db, async (trx) => {
        const row = await readOne(trx, request.params.id);
        checkRetiring?.(row);
        await trx
          .deleteFrom(table)
          .where("id", "=", row.id)
          .execute()
          .catch((error) => {
            throw isForeignKeyViolation(error) ? refuse.hasHistory(row) : error;
          });
        await audit(trx, request, { action: `${noun}.deleted`, details: { name: row.name } });
      }),
  );
}
