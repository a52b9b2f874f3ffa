import { randomUUID } from "node:crypto";
import { mediaKeyOf } from "../../../rules/media.js";
import { insertAll } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { readQuestions } from "./papers.js";
import { refuse } from "./refusals.js";

const imageKeysOf = (questions) =>
  [...new Set(questions.flatMap(({ imageUrl, optionImageUrls }) => [imageUrl, ...optionImageUrls]))]
    .filter(Boolean)
    .map(mediaKeyOf);

/** Images of the exams that someone is an author of. */
export const authoredImageKeys = (db, profileId) =>
  db
    .selectFrom("examImages")
    .innerJoin("examStaff", "examStaff.examId", "examImages.examId")
    .select("mediaId")
    .where("profileId", "=", profileId)
    .where("duty", "=", "author");

const requireUsableImages = (db, caller, keys) =>
  requireRows(db, {
    table: "media",
    ids: keys,
    field: "questions",
    narrow: (query) =>
      query
        .where("purpose", "=", "question")
        .where((eb) =>
          eb.or([eb("ownerId", "=", caller.id), eb("id", "in", authoredImageKeys(db, caller.id))]),
        ),
  });

function tidied(question) {
  if (question.kind === "essay")
    return { ...question, options: [], optionImageUrls: [], pinnedOptions: [], correctIndex: null };
  const hasImages = question.optionImageUrls.some(Boolean);
  return {
    ...question,
    optionImageUrls: hasImages
      ? question.options.map((_, index) => question.optionImageUrls[index] ?? null)
      : [],
  };
}

/** Stored answers point at places, so an option that changes place would change what was answered. */
function movesAnOption(old, edited) {
  const contentsOf = ({ options, optionImageUrls }) =>
    options.map((words, index) => `${optionImageUrls[index] ?? ""} ${words}`);
  const before = contentsOf(old);
  return contentsOf(edited).some(
    (content, index) => content !== before[index] && before.includes(content),
  );
}

const onlyWordingDiffers = (stored, edited) =>
  stored.length === edited.length &&
  stored.every(
    (old, index) =>
      (edited[index].id ?? old.id) === old.id &&
      edited[index].options.length === old.options.length &&
      !movesAnOption(old, edited[index]) &&
      ["kind", "points", "correctIndex"].every((field) => edited[index][field] === old[field]),
  );

/** Replaces an exam's questions. Once `isFrozen`, answers point at them, so only their wording may change. */
export async function storeQuestions(trx, caller, examId, given, isFrozen) {
  const questions = given.map(tidied);
  const stored = await readQuestions(trx, examId);
  if (isFrozen && !onlyWordingDiffers(stored, questions)) throw refuse.questionsFrozen();
  const imageKeys = imageKeysOf(questions);
  await requireUsableImages(trx, caller, imageKeys);

  const unclaimedIds = new Set(stored.map(({ id }) => id));
  const idFor = ({ id }) => (unclaimedIds.delete(id) ? id : randomUUID());
  const rows = questions.map((question, order) => ({
    ...question,
    id: isFrozen ? stored[order].id : idFor(question),
    examId,
    order,
    options: JSON.stringify(question.options),
    optionImageUrls: JSON.stringify(question.optionImageUrls),
    pinnedOptions: JSON.stringify(question.pinnedOptions),
    voided: isFrozen && stored[order].voided,
  }));
  await trx.deleteFrom("questions").where("examId", "=", examId).execute();
  await insertAll(trx, "questions", rows);
  await trx.deleteFrom("examImages").where("examId", "=", examId).execute();
  await insertAll(
    trx,
    "examImages",
    imageKeys.map((mediaId) => ({ examId, mediaId })),
  );
}
