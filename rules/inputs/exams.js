import { z } from "zod";
import { EXAM_LIMITS, EXAM_TYPES } from "../examLimits.js";
import { blankable, id, idList, mediaUrl, text, timestamp, verbatim } from "./fields.js";
import { problem } from "./problems.js";

const optionIndex = z
  .int()
  .min(0)
  .max(EXAM_LIMITS.maxOptions - 1);
const perOption = (schema) => z.array(schema).max(EXAM_LIMITS.maxOptions).default([]);

/** A question as a draft may hold it: well formed, but perhaps unfinished. */
export const questionInput = z.object({
  id: id.optional(),
  kind: z.enum(["choice", "essay"]),
  text: text(EXAM_LIMITS.questionLength, 0),
  imageUrl: blankable(mediaUrl),
  passage: blankable(text(EXAM_LIMITS.questionLength, 0)),
  options: perOption(text(EXAM_LIMITS.optionLength, 0)),
  optionImageUrls: perOption(mediaUrl.nullable()),
  pinnedOptions: perOption(optionIndex),
  correctIndex: optionIndex.nullable().default(null),
  modelAnswer: blankable(text(EXAM_LIMITS.essayLength, 0)),
  points: z.int().min(1).max(EXAM_LIMITS.points).default(1),
});

/** What a question still needs before students can sit it, as options for zod's `addIssue`. */
export function gapsIn(question) {
  const gaps = [];
  if (!question.text && !question.imageUrl) {
    gaps.push(
      problem(["Tulis soal atau tambahkan gambar", "Write the question or add an image"], "text"),
    );
  }
  if (question.kind === "essay") return gaps;
  if (question.options.length < EXAM_LIMITS.minOptions) {
    gaps.push(problem(["Beri 2 sampai 5 pilihan", "Give 2 to 5 options"], "options"));
  }
  question.options.forEach((option, index) => {
    if (!option && !question.optionImageUrls[index]) {
      gaps.push(
        problem(
          ["Isi pilihan ini atau hapus", "Fill in this option or remove it"],
          "options",
          index,
        ),
      );
    }
  });
  if (question.correctIndex === null || question.correctIndex >= question.options.length) {
    gaps.push(problem(["Tandai jawaban yang benar", "Mark the correct answer"], "correctIndex"));
  }
  return gaps;
}

function checkExam(exam, context) {
  const report = (issue) => context.addIssue({ code: "custom", ...issue });
  if (exam.closesAt <= exam.opensAt) {
    report(problem(["Harus setelah waktu buka", "Must be after the opening time"], "closesAt"));
  }
  if (exam.status === "draft") return;
  if (!exam.classIds.length && !exam.addedStudentIds?.length) {
    report(problem(["Pilih setidaknya satu kelas", "Choose at least one class"], "classIds"));
  }
  if (!exam.questions.length) {
    report(problem(["Tambahkan setidaknya satu soal", "Add at least one question"], "questions"));
  }
  exam.questions.forEach((question, index) => {
    for (const gap of gapsIn(question)) report({ ...gap, path: ["questions", index, ...gap.path] });
  });
}

export const examInput = z
  .object({
    title: text(150),
    subjectId: id,
    type: z.enum(EXAM_TYPES),
    classIds: idList(500),
    // Students who sit it whatever their class, as in a remedial. Left out, the list is unchanged.
    addedStudentIds: idList(2000).optional(),
    coAuthorIds: idList(20).default([]),
    opensAt: timestamp,
    closesAt: timestamp,
    durationMin: z.int().min(1).max(EXAM_LIMITS.durationMin),
    shuffleQuestions: z.boolean().default(false),
    shuffleOptions: z.boolean().default(false),
    showResult: z.boolean().default(false),
    maxViolations: z.int().min(1).max(100).default(3),
    passMark: z.number().min(0).max(100).nullable().default(null),
    status: z.enum(["draft", "published"]).default("draft"),
    questions: z.array(questionInput).max(EXAM_LIMITS.questions).default([]),
  })
  .superRefine(checkExam);

export const answerInput = z.object({
  questionId: id,
  choiceIndex: optionIndex.nullish(),
  text: verbatim(EXAM_LIMITS.essayLength).nullish(),
  unsure: z.boolean().default(false),
  seq: z.int().min(0),
});
