import { z } from "zod";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { readClassActivity, readStudentActivity } from "./activity.js";
import { examHeading, rollTally, studentHeading } from "./replies.js";

const string = z.string();
const number = z.number();

const period = z.object({ days: z.coerce.number().int().min(1).max(366).default(90) });

const scores = z.array(
  z.object({ id: string, title: string, subjectName: string, date: string, score: number }),
);

const summary = studentHeading.extend({
  sat: number,
  missed: number,
  sitting: z.object({ title: string, state: string }).nullable(),
  violations: number,
  average: number.nullable(),
  roll: rollTally,
});

const examRecord = examHeading.extend({
  state: z.enum(["upcoming", "open", "in_progress", "locked", "missed", "submitted", "graded"]),
  score: number.nullable(),
  violations: number,
  violationKinds: z.array(z.object({ kind: string, count: number })),
  isOwn: z.boolean(),
});

export function activityRoutes(route, { db }) {
  const declared = (summary, reply) => ({ summary, allow: TEACHING_ROLES, query: period, reply });

  route(
    "GET /classes/:id/activity",
    declared(
      "Each student's exams, violations and roll calls in brief, for the class's own teachers",
      z.object({ className: string, scores, students: z.array(summary) }),
    ),
    (request) => readClassActivity(db, request),
  );

  route(
    "GET /students/:id/activity",
    declared(
      "One student's exams, violations, roll calls and scores, for their class's own teachers",
      summary.extend({
        avatarUrl: string.nullable(),
        className: string,
        scores,
        exams: z.array(examRecord),
        rollMarks: z.array(
          z.object({ id: string, date: string, start: string, subjectName: string, mark: string }),
        ),
      }),
    ),
    (request) => readStudentActivity(db, request),
  );
}
