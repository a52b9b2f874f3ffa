import { post, put, read, readPages, remove } from "./client";

export const examPages = (filters) => readPages("/exams", filters);

/** For an author it holds the keys, so it stays off the device. */
export const examById = (id) => read(`/exams/${id}`, undefined, { secret: true });

export const createExam = (exam) => post("/exams", exam);
export const replaceExam = (id, exam) => put(`/exams/${id}`, exam);
export const closeExam = (id) => post(`/exams/${id}/close`);
export const renewExamToken = (id) => post(`/exams/${id}/token`);
export const deleteExam = (id) => remove(`/exams/${id}`);
