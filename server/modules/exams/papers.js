import { LRUCache } from "lru-cache";

// Keyed by revision, so a change made on any server is simply a miss.
const papers = new LRUCache({
  max: 100,
  maxSize: 20_000_000,
  sizeCalculation: (paper) => paper.size,
});

export const readQuestions = (db, examId) =>
  db.selectFrom("questions").selectAll().where("examId", "=", examId).orderBy("order").execute();

/** Reads an exam's questions, keys included, as `{ questions, byId }`, without remembering them. */
export async function readPaper(db, examId) {
  const questions = await readQuestions(db, examId);
  return { questions, byId: new Map(questions.map((question) => [question.id, question])) };
}

/**
 * The same from memory. Do not change what it returns, and do not call it in a transaction that
 * has changed the questions, which may yet roll back.
 */
export async function paperOf(db, examId, revision) {
  const key = `${examId}:${revision}`;
  if (papers.has(key)) return papers.get(key);
  const paper = await readPaper(db, examId);
  papers.set(key, { ...paper, size: JSON.stringify(paper.questions).length });
  return paper;
}

/** Every change to a row of `questions` must call this in its transaction. */
export const markExamRevised = (db, examId) =>
  db
    .updateTable("exams")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .where("id", "=", examId)
    .execute();
