import { randomUUID } from "node:crypto";
import { BLANK } from "../../../../rules/analysis/responseModel.js";
import { seededRandom, simulateClass } from "../../../../rules/test/support/simulatedClass.js";
import { publishExam } from "../../../test/support/exams.js";
import { addPeople, hashPasscode } from "../../accounts/index.js";
import { examForStaff, readQuestions, storeSittings } from "../../exams/index.js";

/**
 * A shuffled exam that simulated students of 8A have sat. Its first question has the wrong key, and
 * "Siswa 1" copied from the weakest paper, which is that of "Siswa 0".
 */
export async function simulatedExam(school, size) {
  const { keys, sheets } = simulateClass(size, seededRandom(7));
  const rightIn = (sheet) => sheet.filter((choice, at) => choice === keys[at]).length;
  sheets.sort((a, b) => rightIn(a) - rightIn(b));
  sheets[1] = [...sheets[0]];
  sheets.forEach((sheet, rank) => (sheet[0] = (keys[0] + Number(rank < sheets.length / 3)) % 4));
  const questions = keys.map((key, at) => ({
    kind: "choice",
    text: `Soal latihan nomor ${at + 1}`,
    options: ["satu", "dua", "tiga", "empat"],
    correctIndex: at ? key : (key + 1) % 4,
  }));
  const { id } = await publishExam(school, {
    questions,
    passMark: 70,
    shuffleQuestions: true,
    shuffleOptions: true,
  });

  const now = school.clock.now();
  const passcodeHash = await hashPasscode(randomUUID());
  const people = sheets.map((_, seat) => ({
    name: `Siswa ${seat}`,
    role: "student",
    studentNumber: randomUUID().slice(0, 8),
    classId: school.classA.id,
    passcodeHash,
  }));
  await school.db.transaction().execute(async (trx) => {
    const students = await addPeople(trx, people, now);
    const exam = await examForStaff(trx, school.teacher, id, ["author"]);
    const sittings = students.map((student, seat) => ({
      student,
      startedAt: now,
      submittedAt: now,
      answers: sheets[seat].map((choice) => (choice === BLANK ? null : { choiceIndex: choice })),
    }));
    await storeSittings(trx, exam, sittings);
  });
  return { id, trueKey: keys[0], questions: await readQuestions(school.db, id) };
}
