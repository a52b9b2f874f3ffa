import { get, post, put, read } from "./client";

export const startAttempt = (examId, accessToken) =>
  post(`/exams/${examId}/attempts`, { accessToken });

export const fetchAttempt = (id) => get(`/attempts/${id}`);

export const attemptResult = (id) => read(`/attempts/${id}/result`);

export const assignedExam = (id) => read(`/exams/${id}`);

export const nextExams = (limit) => read("/exams", { period: "current", limit });

/** Sends one request of the exam queue. */
export const sendToAttempt = ({ method, path, body }) =>
  (method === "PUT" ? put : post)(path, body);
