export { announcerOf, monitorRoom, selectProgress } from "./attempts/announcer.js";
export { refreshDeadlines } from "./attempts/deadlines.js";
export { finishAttempts } from "./attempts/finishing.js";
export { lockAttempts, readAnswers } from "./attempts/rows.js";
export { announceExam, createExam } from "./authoring.js";
export { markExamRevised, readPaper, readQuestions } from "./papers.js";
export { attemptProgress, authoredQuestion, staffExam, staffExamInFull } from "./replies.js";
export { rosterOf } from "./roster.js";
export {
  ANY_DUTY,
  AUTHORS,
  describeForStaff,
  describeInFull,
  examForStaff,
  SUPERVISORS,
} from "./staff.js";
export { DEMO_TOKEN } from "./demo.js";
export { storeSittings } from "./demoSittings.js";
