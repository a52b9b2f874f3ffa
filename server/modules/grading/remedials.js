import { examInput } from "../../../rules/inputs/exams.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { isAmong } from "../../platform/database/queries.js";
import { checked } from "../../platform/http/routes.js";
import { createExam, describeInFull } from "../exams/index.js";
import { logGrading } from "./grades.js";
import { refuse } from "./refusals.js";
import { idsOf } from "./rescoring.js";
import { originalIdOf, standingsWithRemedials } from "./standings.js";

/** People leave the school or change roles, and a new exam cannot name those. */
const stillIn = async (db, roles, ids) =>
  idsOf(
    await db
      .selectFrom("profiles")
      .select("id")
      .where(isAmong("id", ids))
      .where("role", "in", roles)
      .where("active", "=", true)
      .execute(),
  );

/** Copies a locked exam, less its voided questions, for those who need a remedial. Returns it in full. */
export async function makeRemedial(trx, request, exam, { capped, opensAt, closesAt, ...chosen }) {
  if (await originalIdOf(trx, exam.id)) throw refuse.alreadyRemedial();
  if (exam.passMark === null) throw refuse.noPassMark();
  if (closesAt <= request.now) throw refuse.closesInPast();
  const { rows } = await standingsWithRemedials(trx, exam, request.now);
  const below = rows.filter((row) => row.needsRemedial).map((row) => row.studentId);
  const addedStudentIds = await stillIn(trx, ["student"], below);
  if (!addedStudentIds.length) throw refuse.nobodyBelow();

  const original = await describeInFull(trx, request, exam.id);
  const colleagues = [exam.createdBy, ...original.coAuthorIds].filter(
    (authorId) => authorId !== request.caller.id,
  );
  const input = checked(examInput, {
    ...original,
    ...chosen,
    opensAt: new Date(opensAt).toISOString(),
    closesAt: new Date(closesAt).toISOString(),
    classIds: [],
    addedStudentIds,
    coAuthorIds: await stillIn(trx, TEACHING_ROLES, colleagues),
    questions: original.questions.filter(({ voided }) => !voided),
  });
  const { id } = await createExam(trx, request, input);
  await trx.insertInto("remedials").values({ examId: id, originalId: exam.id, capped }).execute();
  await logGrading(trx, request, exam, [
    { action: "grade.remedial_made", details: { count: addedStudentIds.length } },
  ]);
  return describeInFull(trx, request, id);
}
