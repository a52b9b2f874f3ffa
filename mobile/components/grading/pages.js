export { AssessmentPage, NewAssessmentPage } from "./assessment/AssessmentPage";
export { ClassGradebookPage } from "./class/ClassGradebookPage";
export { ExamGradebookPage } from "./exam/ExamGradebookPage";
export { AssessmentLogPage, ExamLogPage } from "./GradeLog";
export { KeysPage } from "./keys/KeysPage";
export { PaperPage, ReviewPage } from "./MarkedPaper";
export { MarkingPage } from "./marking/MarkingPage";
