import { sql } from "kysely";
import { z } from "zod";
import { newProfileInput, profileChanges } from "../../../rules/inputs/accounts.js";
import { id, timestamp } from "../../../rules/inputs/fields.js";
import { EMPLOYEE_ROLES, ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { changeRegister } from "../school/index.js";
import { changeProfile } from "./changes.js";
import { classHistoryOf } from "./enrolments.js";
import { hashPasscode } from "./passcodes.js";
import {
  addPeople,
  profileReply,
  readProfile,
  requireCurrentClass,
  requireOwnNumber,
  selectProfiles,
} from "./profiles.js";
import { clearSignInThrottle } from "./signIn.js";

const SEARCHED = ["profiles.name", "email", "studentNumber", "employeeNumber"];

const listedReply = profileReply.extend({
  signIn: z.enum(["no_passcode", "unused", "used"]),
  erasedAt: timestamp.nullable(),
});

const fullReply = listedReply.extend({
  classHistory: z.array(
    z.object({ className: z.string(), joinedAt: timestamp, leftAt: timestamp.nullable() }),
  ),
});

const listQuery = pageQuery.extend({
  role: z.enum([...ROLES, "employee"]).optional(),
  classId: id.optional(),
  active: z.stringbool().optional(),
});

const selectListed = (db) =>
  selectProfiles(db).select(
    sql`case when coalesce("passcodeHash", '') = '' then 'no_passcode'
      when exists (select 1 from "knownDevices" where "accountId" = accounts.id) then 'used'
      else 'unused' end`.as("signIn"),
  );

function narrowed(people, { role, classId, active, search }) {
  return people.where((eb) =>
    eb.and(
      [
        eb("erasedAt", "is", null),
        role && eb("role", "in", role === "employee" ? EMPLOYEE_ROLES : [role]),
        classId && eb("classId", "=", classId),
        active !== undefined && eb("active", "=", active),
        search && eb.or(SEARCHED.map((column) => contains(column, search))),
      ].filter(Boolean),
    ),
  );
}

const readInFull = async (db, profileId) => ({
  ...found(await selectListed(db).where("profiles.id", "=", profileId).executeTakeFirst()),
  classHistory: await classHistoryOf(db, profileId),
});

export function managementRoutes(route, { db, realtime }) {
  const allow = ["admin"];

  route(
    "GET /profiles",
    {
      summary: "Everyone in the school, searched by name, email or number",
      allow,
      query: listQuery,
      reply: listOf(listedReply),
    },
    ({ query }) =>
      readPage(narrowed(selectListed(db), query), query, ["profiles.name", "profiles.id"]),
  );

  route("GET /profiles/:id", { summary: "One person", allow, reply: fullReply }, ({ params }) =>
    readInFull(db, params.id),
  );

  route(
    "POST /profiles",
    { summary: "Register a person", allow, body: newProfileInput, reply: profileReply },
    async (request) => {
      const { body, now } = request;
      const passcodeHash = body.passcode ? await hashPasscode(body.passcode) : undefined;
      return changeRegister(db, async (trx) => {
        await requireCurrentClass(trx, body.classId);
        await requireOwnNumber(trx, body);
        const [added] = await addPeople(trx, [{ ...body, passcodeHash }], now);
        await audit(trx, request, {
          action: "profile.created",
          personId: added.id,
          details: { role: added.role },
        });
        return readProfile(trx, added.id);
      });
    },
  );

  route(
    "PATCH /profiles/:id",
    {
      summary: "Change, deactivate or reactivate a person. Fields that are left out stay",
      allow,
      body: profileChanges,
      reply: fullReply,
    },
    async (request) => {
      const { params, body } = request;
      await changeRegister(db, (trx) => changeProfile(trx, request, params.id, body));
      realtime.recheck([params.id]);
      return readInFull(db, params.id);
    },
  );

  route(
    "DELETE /profiles/:id/throttle",
    { summary: "Let a person try their passcode again at once", allow, reply: DONE },
    (request) =>
      db.transaction().execute(async (trx) => {
        const { id: personId, authId, role } = found(await readProfile(trx, request.params.id));
        await clearSignInThrottle(trx, authId);
        await audit(trx, request, {
          action: "profile.throttle_cleared",
          personId,
          details: { role },
        });
      }),
  );
}
