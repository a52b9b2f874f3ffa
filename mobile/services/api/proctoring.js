import { get, post, put, read } from "./client";

/** It holds the token, so it stays off the device. */
export const monitorOf = (examId, options) =>
  read(`/exams/${examId}/monitor`, undefined, { secret: true, ...options });

export const actionLogOf = (examId) =>
  read(`/exams/${examId}/monitor/log`, undefined, { secret: true });
export const fetchActionLog = (examId) => get(`/exams/${examId}/monitor/log`);

export const timelineOf = (attemptId) =>
  read(`/attempts/${attemptId}/timeline`, undefined, { secret: true });

export const unlockAttempts = (examId, body) => post(`/exams/${examId}/unlock`, body);
export const forceSubmit = (examId, body) => post(`/exams/${examId}/force-submit`, body);
export const giveExtraTime = (examId, body) => post(`/exams/${examId}/extra-time`, body);
export const moveAttempt = (id, body) => post(`/attempts/${id}/move`, body);
export const reopenAttempt = (id, body) => post(`/attempts/${id}/reopen`, body);
export const acceptLateAnswers = (id, body) => post(`/attempts/${id}/late-answers/accept`, body);
export const forgiveViolation = (id, violationId, body) =>
  post(`/attempts/${id}/violations/${violationId}/forgive`, body);

export const setMakeUp = (examId, body) => post(`/exams/${examId}/make-ups`, body);
export const cancelMakeUp = (examId, body) => post(`/exams/${examId}/make-ups/cancel`, body);
export const setListing = (examId, body) => put(`/exams/${examId}/listing`, body);
export const setProctors = (examId, proctorIds) => put(`/exams/${examId}/proctors`, { proctorIds });
