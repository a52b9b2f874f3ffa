import { saveFile } from "../localFiles";
import { post, put, read, readAll, readPages, remove } from "./client";
import { fetchBytes } from "./media";

// Keys and other people's marks stay off the device.
const secretly = (path, params) => read(path, params, { secret: true });

export const examGradebook = (examId) => secretly(`/exams/${examId}/gradebook`);
export const setPassMark = (examId, body) => put(`/exams/${examId}/pass-mark`, body);
export const releaseReview = (examId, released) => put(`/exams/${examId}/review`, { released });
export const createRemedial = (examId, body) => post(`/exams/${examId}/remedials`, body);

export const examEssays = (examId) => secretly(`/exams/${examId}/essays`);
export const zeroBlankEssays = (examId) => post(`/exams/${examId}/essays/zero-blanks`);
export const saveMark = ({ attemptId, questionId, points, comment }) =>
  put(`/attempts/${attemptId}/marks/${questionId}`, { points, comment });
export const attemptPaper = (attemptId) => secretly(`/attempts/${attemptId}/paper`);
export const gradeReview = (gradeId) => secretly(`/grades/${gradeId}/review`);

const keyPath = ({ examId, id }) => `/exams/${examId}/keys/${id}`;
export const keyPreview = (question, change) => ({
  ...secretly(`${keyPath(question)}/preview`, change),
  queryFn: () => post(`${keyPath(question)}/preview`, change),
  gcTime: 0,
});
export const correctKey = (question, change) => put(keyPath(question), change);

export const publishGrades = (selection) => post("/grades", selection);
export const withdrawGrades = (selection) => post("/grades/withdraw", selection);
export const gradeLog = (resource, id, search) =>
  readPages(`/${resource}/${id}/grade-log`, { search }, { secret: true });

export const gradebookChoices = () => readAll("/gradebook/choices");
export const classGradebook = (filters) => secretly("/gradebook", filters);

export const assessmentById = (id) => secretly(`/assessments/${id}`);
export const createAssessment = (body) => post("/assessments", body);
export const replaceAssessment = (id, body) => put(`/assessments/${id}`, body);
export const enterScores = (id, body) => put(`/assessments/${id}/scores`, body);
export const deleteAssessment = (id) => remove(`/assessments/${id}`);

export const downloadSheet = async ({ path, params, name }) =>
  saveFile(await fetchBytes(path, params), `${name}.xlsx`);
