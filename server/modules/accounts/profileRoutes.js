import { z } from "zod";
import { id } from "../../../rules/inputs/fields.js";
import { ROLES, TEACHING_ROLES } from "../../../rules/roles.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { profileReply, readProfile, selectProfiles } from "./profiles.js";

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
}
