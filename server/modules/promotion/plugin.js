import { z } from "zod";
import { promotionInput } from "../../../rules/inputs/school.js";
import { audit } from "../../platform/audit.js";
import { deactivate, moveStudents, selectProfiles, storeChanges } from "../accounts/index.js";
import { addToCatalogue, changeRegister, selectCurrent } from "../school/index.js";
import { removeSlots } from "../teaching/index.js";
import { planPromotion } from "./plan.js";

const outcomeReply = z.object({
  classes: z.array(
    z.object({
      name: z.string(),
      studentCount: z.number(),
      from: z.array(z.object({ className: z.string(), count: z.number() })),
    }),
  ),
  graduates: z.number(),
  leavers: z.number(),
});

const readRegister = async (db) => ({
  classes: await selectCurrent(db, "classes").execute(),
  pupils: await selectProfiles(db)
    .where("classId", "is not", null)
    .orderBy("classes.name")
    .execute(),
});

function originsOf(pupils) {
  const counts = new Map();
  for (const { className } of pupils) counts.set(className, (counts.get(className) ?? 0) + 1);
  return [...counts].map(([className, count]) => ({ className, count }));
}

const summarise = ({ classes, graduates, leavers }) => ({
  classes: classes
    .toSorted((a, b) => a.year - b.year || a.name.localeCompare(b.name))
    .map(({ name, pupils }) => ({ name, studentCount: pupils.length, from: originsOf(pupils) })),
  graduates: graduates.length,
  leavers: leavers.length,
});

/** These are set for this year's classes, so promoted pupils would no longer see them. */
async function unfinishedExamTitles(db, now) {
  const exams = await db
    .selectFrom("exams")
    .select("title")
    .where("status", "=", "published")
    .where("closesAt", ">", now)
    .orderBy("closesAt")
    .limit(20)
    .execute();
  return exams.map(({ title }) => title);
}

/** Old class rows are archived and never reused, so whatever points at them keeps its meaning. */
async function promote(trx, request, plan) {
  const { now } = request;
  await removeSlots(trx, request);
  await trx
    .updateTable("classes")
    .set({ archivedAt: now })
    .where("archivedAt", "is", null)
    .execute();
  const classIds = await addToCatalogue(
    trx,
    "classes",
    plan.classes.map(({ pupils, ...row }) => row),
  );
  const moves = plan.classes.flatMap(({ name, pupils }) =>
    pupils.map(({ id }) => ({ id, classId: classIds.get(name) })),
  );
  await moveStudents(trx, moves, now);
  await storeChanges(trx, request, [...plan.graduates, ...plan.leavers].map(deactivate));
  await audit(trx, request, {
    action: "school.promoted",
    details: {
      placed: moves.length,
      graduates: plan.graduates.length,
      leavers: plan.leavers.length,
    },
  });
}

export function mount(route, { db, realtime }) {
  route(
    "POST /promotions/preview",
    {
      summary: "What a promotion would do. Nothing is stored",
      allow: ["admin"],
      body: promotionInput,
      reply: outcomeReply.extend({ unfinishedExams: z.array(z.string()) }),
    },
    async ({ body, now }) => ({
      ...summarise(planPromotion(await readRegister(db), body)),
      unfinishedExams: await unfinishedExamTitles(db, now),
    }),
  );

  route(
    "POST /promotions",
    {
      summary: "Begin a new school year: archive every class, and move or graduate its pupils",
      allow: ["admin"],
      body: promotionInput,
      reply: outcomeReply,
    },
    async (request) => {
      const { plan, pupils } = await changeRegister(db, async (trx) => {
        const register = await readRegister(trx);
        const planned = planPromotion(register, request.body);
        await promote(trx, request, planned);
        return { plan: planned, pupils: register.pupils };
      });
      realtime.recheck(pupils.map(({ id }) => id));
      return summarise(plan);
    },
  );
}
