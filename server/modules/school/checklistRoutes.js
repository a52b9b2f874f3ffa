import { z } from "zod";
import { DONE } from "../../platform/http/routes.js";
import { readSetting, writeSetting } from "../../platform/settings.js";
import { readSchool } from "./settings.js";

const HIDDEN = "checklistHidden";

/** Each step is done once its query finds a row. */
const STEPS = {
  semester: (db) => db.selectFrom("semesters"),
  pupils: (db) => db.selectFrom("profiles").where("role", "=", "student"),
  staff: (db) => db.selectFrom("profiles").where("role", "in", ["teacher", "counselor", "staff"]),
  subjects: (db) => db.selectFrom("subjects"),
  timetable: (db) => db.selectFrom("scheduleSlots"),
  cards: (db) =>
    db
      .selectFrom("profiles")
      .innerJoin("accounts", "accounts.id", "authId")
      .where("role", "=", "student")
      .where("passcodeHash", "!=", ""),
  location: (db) => db.selectFrom("attendanceLocations"),
};

export function checklistRoutes(route, { db, config }) {
  route(
    "GET /school/checklist",
    {
      summary: "Which steps of setting up the school are done",
      allow: ["admin"],
      reply: z.object({ isHidden: z.boolean(), steps: z.record(z.string(), z.boolean()) }),
    },
    async () => {
      const steps = { logo: Boolean((await readSchool(db)).logoUrl) };
      for (const [name, select] of Object.entries(STEPS))
        steps[name] = Boolean(
          await select(db)
            .select((eb) => eb.lit(1).as("one"))
            .limit(1)
            .executeTakeFirst(),
        );
      return { steps, isHidden: (await readSetting(db, HIDDEN)) ?? config.mode === "demo" };
    },
  );

  route(
    "PUT /school/checklist",
    {
      summary: "Hide the checklist from Home, or show it",
      allow: ["admin"],
      body: z.object({ isHidden: z.boolean() }),
      reply: DONE,
    },
    ({ body }) => writeSetting(db, HIDDEN, body.isHidden),
  );
}
