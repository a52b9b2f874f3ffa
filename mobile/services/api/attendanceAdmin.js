import { post, put, read, readPages, remove } from "./client";
import { fetchBytes } from "./media";

const secret = { secret: true };

/** A list whose entries are added, changed and deleted alike. */
const resource = (path, options) => ({
  pages: () => readPages(path, undefined, options),
  byId: (id) => read(`${path}/${id}`, undefined, options),
  save: (id, body) => (id ? put(`${path}/${id}`, body) : post(path, body)),
  remove: (id) => remove(`${path}/${id}`),
});

export const locations = resource("/attendance/locations", secret);
export const hoursRules = resource("/attendance/hours");
export const holidays = resource("/attendance/holidays");

export const issuePrintedCode = (id) => post(`/attendance/locations/${id}/printed-code`);
export const revokePrintedCode = (id) => remove(`/attendance/locations/${id}/printed-code`);
export const linkDisplay = (id) => post(`/attendance/locations/${id}/display`);
export const revokeDisplay = (id) => remove(`/attendance/locations/${id}/display`);

export const attendanceSettings = () => read("/attendance/settings", undefined, secret);
export const saveAttendanceSettings = (settings) => put("/attendance/settings", settings);

export const waitingCounts = () => read("/attendance/waiting");
export const todaysBoard = () => read("/attendance/board");

export const reviewPages = () => readPages("/attendance/reviews", undefined, secret);
export const decideEvidence = (id, decision) => post(`/attendance/reviews/${id}`, decision);
export const decideRequest = (id, decision) =>
  post(`/attendance/requests/${id}/decision`, decision);

export const referencePages = (filters) => readPages("/attendance/references", filters, secret);
export const recentSelfies = (id) =>
  read(`/attendance/references/${id}/selfies`, undefined, secret);
export const setReference = (id, selfieKey) => put(`/attendance/references/${id}`, { selfieKey });

export const monthRecap = (filters) => read("/attendance/recap", filters, secret);
export const recapSpreadsheet = (filters) => fetchBytes("/attendance/recap.xlsx", filters);
