import { randomInt, randomUUID } from "node:crypto";
import { makeToken } from "../../../rules/examToken.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { insertAll } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { rooms } from "../../platform/realtime.js";
import { refreshDeadlines } from "./attempts/deadlines.js";
import { storeQuestions } from "./questionStore.js";
import { refuse } from "./refusals.js";

export const newToken = () => makeToken(randomInt);

export const hasAttempts = async (db, examId) =>
  Boolean(
    await db
      .selectFrom("attempts")
      .select("id")
      .where("examId", "=", examId)
      .limit(1)
      .executeTakeFirst(),
  );

async function requireReferences(db, { subjectId, classIds, coAuthorIds, addedStudentIds = [] }) {
  const inRoles = (roles) => (query) => query.where("role", "in", roles);
  await requireRows(db, { table: "subjects", ids: [subjectId], field: "subjectId" });
  await requireRows(db, { table: "classes", ids: classIds, field: "classIds" });
  await requireRows(db, {
    table: "profiles",
    ids: coAuthorIds,
    field: "coAuthorIds",
    narrow: inRoles(TEACHING_ROLES),
  });
  await requireRows(db, {
    table: "profiles",
    ids: addedStudentIds,
    field: "addedStudentIds",
    narrow: inRoles(["student"]),
  });
}

async function storeAudience(trx, examId, { classIds, addedStudentIds }) {
  await trx.deleteFrom("examClasses").where("examId", "=", examId).execute();
  await insertAll(
    trx,
    "examClasses",
    classIds.map((classId) => ({ examId, classId })),
  );
  if (!addedStudentIds) return;
  await trx
    .updateTable("examExceptions")
    .set({ listing: null })
    .where("examId", "=", examId)
    .where("listing", "=", "added")
    .execute();
  await insertAll(
    trx,
    "examExceptions",
    addedStudentIds.map((studentId) => ({ examId, studentId, listing: "added" })),
    (insert) =>
      insert.onConflict((conflict) =>
        conflict.columns(["examId", "studentId"]).doUpdateSet({ listing: "added" }),
      ),
  );
}

/** Returns the authors who were dropped. */
async function storeAuthors(trx, examId, authorIds) {
  const dropped = await trx
    .deleteFrom("examStaff")
    .where("examId", "=", examId)
    .where("duty", "=", "author")
    .where("profileId", "not in", authorIds)
    .returning("profileId")
    .execute();
  await insertAll(
    trx,
    "examStaff",
    [...new Set(authorIds)].map((profileId) => ({ examId, profileId, duty: "author" })),
    (insert) =>
      insert.onConflict((conflict) =>
        conflict.columns(["examId", "profileId"]).doUpdateSet({ duty: "author" }),
      ),
  );
  return dropped.map(({ profileId }) => profileId);
}

function columnsOf({ classIds, addedStudentIds, coAuthorIds, questions, revision, ...columns }) {
  return { ...columns, questionCount: questions.length };
}

/** Stores a new exam from parsed `examInput`, and returns its row. */
export async function createExam(trx, { caller, now }, input) {
  await requireReferences(trx, input);
  const exam = {
    ...columnsOf(input),
    id: randomUUID(),
    accessToken: newToken(),
    revision: 1,
    createdBy: caller.id,
    createdAt: now,
  };
  await trx.insertInto("exams").values(exam).execute();
  await storeAuthors(trx, exam.id, [caller.id, ...input.coAuthorIds]);
  await storeAudience(trx, exam.id, input);
  await storeQuestions(trx, caller, exam.id, input.questions, false);
  return exam;
}

/** Replaces a locked exam with parsed `examInput`. Returns whom the change must reach after the commit. */
export async function reviseExam(trx, { caller, now }, exam, input) {
  if ((input.revision ?? exam.revision) !== exam.revision) throw refuse.examChanged();
  const isFrozen = await hasAttempts(trx, exam.id);
  if (isFrozen && input.status === "draft") throw refuse.examHasAttempts();
  await requireReferences(trx, input);
  const columns = { ...columnsOf(input), revision: exam.revision + 1 };
  // Mending a typo must not hand back the extra time that closing by hand cut off.
  if (exam.status === "closed" && input.status === "published" && input.closesAt <= now)
    columns.status = "closed";
  await trx.updateTable("exams").set(columns).where("id", "=", exam.id).execute();
  await storeAudience(trx, exam.id, input);
  await storeQuestions(trx, caller, exam.id, input.questions, isFrozen);
  const isCreator = caller.id === exam.createdBy;
  return {
    droppedAuthorIds: isCreator
      ? await storeAuthors(trx, exam.id, [caller.id, ...input.coAuthorIds])
      : [],
    runningAttempts: await refreshDeadlines(trx, { ...exam, ...columns }, now),
  };
}

/** Call after the commit that publishes an exam. */
export function announceExam(realtime, { id, title, classIds, addedStudentIds = [] }) {
  const audience = [...classIds.map(rooms.classGroup), ...addedStudentIds.map(rooms.person)];
  realtime.notify(audience, { kind: "exam", title, href: `/exams/${id}` });
}
