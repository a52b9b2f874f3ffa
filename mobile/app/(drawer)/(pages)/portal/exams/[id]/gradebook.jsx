import { gradingPage } from "../../../../../../components/grading/gradingPage";

export default gradingPage("ExamGradebookPage");
