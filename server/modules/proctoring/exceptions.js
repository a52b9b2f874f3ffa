import { sql } from "kysely";
import { insertAll } from "../../platform/database/queries.js";
import { common } from "../../platform/refusals.js";
import { refreshDeadlines, rosterOf } from "../exams/index.js";

const upsert = (trx, rows, changes) =>
  insertAll(trx, "examExceptions", rows, (insert) =>
    insert.onConflict((conflict) => conflict.columns(["examId", "studentId"]).doUpdateSet(changes)),
  );

/** Sets some columns of these students' exceptions, and leaves the others as they are. */
export const setException = (trx, examId, studentIds, columns) =>
  upsert(
    trx,
    studentIds.map((studentId) => ({ examId, studentId, ...columns })),
    columns,
  );

/** Adds `{ studentId, minutes }` to each one's extra time, and moves their running deadline. */
export async function grantMinutes(trx, exam, grants, now) {
  const rows = grants
    .filter(({ minutes }) => minutes)
    .map(({ studentId, minutes }) => ({ examId: exam.id, studentId, extraMin: minutes }));
  if (!rows.length) return;
  await upsert(trx, rows, { extraMin: sql`"examExceptions"."extraMin" + excluded."extraMin"` });
  await refreshDeadlines(trx, exam, now);
}

/** These students' rows of the roster. Refuses if one of them is not on it. */
export async function requireOnRoster(trx, exam, studentIds, now) {
  const wanted = new Set(studentIds);
  const students = (await rosterOf(trx, exam, now)).filter(({ studentId }) =>
    wanted.has(studentId),
  );
  if (students.length < wanted.size) throw common.unknownReference({ field: "studentIds" });
  return students;
}
