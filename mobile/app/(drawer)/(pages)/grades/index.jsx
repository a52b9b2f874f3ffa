export { GradeList as default } from "../../../../components/grades/GradeList";
