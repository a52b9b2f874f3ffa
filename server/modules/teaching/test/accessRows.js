import { lessonIdOf } from "../../../../rules/lessons.js";
import { HOUR } from "../../../../rules/schoolTime.js";
import { EMPLOYEES, MEMBERS, STUDENTS, TEACHERS } from "../../../test/support/actors.js";
import { publishExam } from "../../../test/support/exams.js";
import { addSlot, MONDAY, slotBody } from "./support.js";

const PORTAL = [...TEACHERS, "admin"];
const OWNERS = ["teacher", "admin"];
const WEEK = { from: MONDAY, to: "2031-03-08" };

let slotsMade = 0;
/** A minute of its own, so that no two rows' slots clash. */
function freeTimes() {
  const [start, end] = [slotsMade, (slotsMade += 1)].map((minute) =>
    new Date(minute * 60_000).toISOString().slice(11, 16),
  );
  return { start, end };
}

const newSlot = (school) => addSlot(school, freeTimes());
const aSlot = async (school) => ({ params: await newSlot(school) });

const aLesson = (body) => async (school) => ({
  params: { id: lessonIdOf((await newSlot(school)).id, MONDAY) },
  body,
});

const taught = (name, query) => async (school) => {
  await newSlot(school);
  return { params: { id: school[name].id }, query };
};

export const rows = {
  "GET /schedule-slots": { may: MEMBERS },
  "GET /schedule-slots/:id": { may: ["student", "classmate", ...EMPLOYEES], prepare: aSlot },
  "POST /schedule-slots": {
    may: ["admin"],
    prepare: (school) => ({ body: slotBody(school, freeTimes()) }),
  },
  "PUT /schedule-slots/:id": {
    may: ["admin"],
    prepare: async (school) => ({ ...(await aSlot(school)), body: slotBody(school, freeTimes()) }),
  },
  "DELETE /schedule-slots/:id": { may: ["admin"], prepare: aSlot },
  "GET /lessons": { may: [...STUDENTS, ...PORTAL], prepare: () => ({ query: WEEK }) },
  "PUT /lessons/:id": { may: OWNERS, prepare: aLesson({ cancelled: true }) },
  "GET /lessons/:id/roll-call": { may: OWNERS, prepare: aLesson() },
  "PUT /lessons/:id/roll-call": { may: OWNERS, prepare: aLesson({ marks: [] }) },
  "GET /teaching/classes": { may: PORTAL },
  "GET /teaching/to-do": { may: TEACHERS },
  "GET /classes/:id/roll-recap": { may: OWNERS, prepare: taught("classA", { month: "2031-03" }) },
  "GET /classes/:id/roll-recap/xlsx": {
    may: OWNERS,
    prepare: taught("classA", { month: "2031-03" }),
  },
  "GET /classes/:id/activity": { may: ["teacher"], prepare: taught("classA") },
  "GET /students/:id/activity": { may: ["teacher"], prepare: taught("student") },
  "GET /exam-calendar": { may: PORTAL, prepare: () => ({ query: WEEK }) },
  "GET /exam-calendar/clashes": {
    may: PORTAL,
    prepare: (school) => ({
      query: { classIds: school.classA.id, opensAt: school.iso(), closesAt: school.iso(HOUR) },
    }),
  },
  "POST /exams/:id/copies": {
    may: ["teacher"],
    prepare: async (school) => ({
      params: await publishExam(school),
      body: {
        title: "Kuis untuk 8B",
        classIds: [school.classB.id],
        opensAt: school.iso(),
        closesAt: school.iso(HOUR),
      },
    }),
  },
};
