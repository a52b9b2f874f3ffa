import { z } from "zod";
import { newProfileInput } from "../../../rules/inputs/accounts.js";
import { id } from "../../../rules/inputs/fields.js";
import { ROLES, TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { contains } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { hashPasscode } from "./passcodes.js";
import { addPeople, profileReply, readProfile, selectProfiles } from "./profiles.js";

export function profileRoutes(route, { db }) {
  route(
    "GET /me",
    { summary: "The caller's profile", allow: ROLES, reply: profileReply },
    ({ caller }) => readProfile(db, caller.id),
  );

  route(
    "GET /directory",
    {
      summary:
        "Names of active people, for choosing among them. `role=teacher` includes counselors",
      allow: [...TEACHING_ROLES, "admin"],
      query: pageQuery.extend({ role: z.enum(ROLES).optional(), classId: id.optional() }),
      reply: listOf(
        profileReply.pick({ id: true, name: true, role: true, classId: true, className: true }),
      ),
    },
    ({ query }) => {
      let people = selectProfiles(db).where("active", "=", true);
      if (query.role)
        people = people.where(
          "role",
          "in",
          query.role === "teacher" ? TEACHING_ROLES : [query.role],
        );
      if (query.classId) people = people.where("classId", "=", query.classId);
      if (query.search) people = people.where(contains("profiles.name", query.search));
      return readPage(people, query, ["profiles.name", "profiles.id"]);
    },
  );

  route(
    "POST /profiles",
    { summary: "Register a person", allow: ["admin"], body: newProfileInput, reply: profileReply },
    async (request) => {
      const { body, now } = request;
      await requireRows(db, { table: "classes", ids: [body.classId], field: "classId" });
      const passcodeHash = await hashPasscode(body.passcode);
      return db.transaction().execute(async (trx) => {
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
}
