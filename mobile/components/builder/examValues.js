import { HOUR, MINUTE } from "../../../rules/schoolTime.js";
import { serverNow } from "../../services/serverClock";

const STEP_MS = 5 * MINUTE;

/** A quiz that opens now, so that the shortest path is a title, a class and the questions. */
export function blankExam() {
  const opensAt = Math.floor(serverNow() / STEP_MS) * STEP_MS;
  return {
    title: "",
    subjectId: null,
    type: "quiz",
    classIds: [],
    coAuthorIds: [],
    opensAt: new Date(opensAt).toISOString(),
    closesAt: new Date(opensAt + 2 * HOUR).toISOString(),
    durationMin: 40,
    shuffleQuestions: true,
    shuffleOptions: true,
    showResult: false,
    maxViolations: 3,
    passMark: null,
    questions: [],
  };
}

export function editableValuesOf(exam) {
  const values = Object.fromEntries(Object.keys(blankExam()).map((name) => [name, exam[name]]));
  return { ...values, revision: exam.revision };
}
