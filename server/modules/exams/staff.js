import { statusAt } from "../../../rules/examAccess.js";
import { teaches } from "../../../rules/roles.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { common, found } from "../../platform/refusals.js";
import { readQuestions } from "./papers.js";

export const AUTHORS = ["author"];
export const SUPERVISORS = ["author", "proctor"];
export const ANY_DUTY = ["author", "proctor", "admin"];

async function dutyOf(db, caller, exam) {
  if (caller.role === "admin") return exam.status === "draft" ? undefined : "admin";
  if (!teaches(caller.role)) return undefined;
  const row = await db
    .selectFrom("examStaff")
    .select("duty")
    .where("examId", "=", exam.id)
    .where("profileId", "=", caller.id)
    .executeTakeFirst();
  return row?.duty;
}

/**
 * The exam's row with the caller's `duty`, if that is one of `duties`. To someone with no duty the
 * exam does not exist. `lock` holds the row until the transaction ends: take it before any attempt's.
 */
export async function examForStaff(db, caller, examId, duties, { lock = false } = {}) {
  const query = db.selectFrom("exams").selectAll().where("id", "=", examId);
  const exam = found(await (lock ? query.forUpdate() : query).executeTakeFirst());
  const duty = found(await dutyOf(db, caller, exam));
  if (!duties.includes(duty)) throw common.forbidden();
  return { ...exam, duty };
}

/** Completes exam rows, each with a `duty`, into `staffExam` replies. */
export async function describeForStaff(db, exams, now) {
  const ids = exams.map(({ id }) => id);
  const classRows = await db
    .selectFrom("examClasses")
    .innerJoin("classes", "classes.id", "classId")
    .select(["examId", "classId", "name"])
    .where(isAmong("examId", ids))
    .orderBy("name")
    .execute();
  const factRows = await db
    .selectFrom("exams")
    .innerJoin("subjects", "subjects.id", "subjectId")
    .select(["exams.id", "subjects.name as subjectName"])
    .select((eb) =>
      eb
        .selectFrom("attempts")
        .select(eb.fn.countAll().as("n"))
        .whereRef("examId", "=", "exams.id")
        .as("attemptCount"),
    )
    .where(isAmong("exams.id", ids))
    .execute();
  const classes = groupedBy(classRows, "examId");
  const facts = groupedBy(factRows, "id");
  return exams.map((exam) => ({
    ...exam,
    ...facts.get(exam.id)[0],
    status: statusAt(exam, now),
    accessToken: exam.duty === "admin" ? undefined : exam.accessToken,
    classIds: (classes.get(exam.id) ?? []).map(({ classId }) => classId),
    classNames: (classes.get(exam.id) ?? []).map(({ name }) => name),
  }));
}

/** The `staffExamInFull` reply. */
export async function describeInFull(db, { caller, now }, examId) {
  const exam = await examForStaff(db, caller, examId, ANY_DUTY);
  const [described] = await describeForStaff(db, [exam], now);
  const staff = await db
    .selectFrom("examStaff")
    .selectAll()
    .where("examId", "=", examId)
    .where("profileId", "!=", exam.createdBy)
    .execute();
  const added = await db
    .selectFrom("examExceptions")
    .select("studentId")
    .where("examId", "=", examId)
    .where("listing", "=", "added")
    .execute();
  const withDuty = (duty) =>
    staff.filter((row) => row.duty === duty).map(({ profileId }) => profileId);
  return {
    ...described,
    coAuthorIds: withDuty("author"),
    proctorIds: withDuty("proctor"),
    addedStudentIds: added.map(({ studentId }) => studentId),
    questions: exam.duty === "author" ? await readQuestions(db, examId) : undefined,
  };
}
