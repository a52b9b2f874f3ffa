import { post, put, read, readPages, remove } from "./client";

const secret = { secret: true };

export const ownDay = () => read("/attendance/today");
export const monthHistory = (filters) => read("/attendance/history", filters);
export const recordById = (id) => read(`/attendance/records/${id}`, undefined, secret);

export const sendScan = (scan) => post("/attendance/scans", scan);
export const recordSelfie = (direction, body) => post(`/attendance/check-${direction}`, body);

export const ownFace = () => read("/attendance/face");
export const answerConsent = (consent) => put("/attendance/face", { consent });

/** Reasons may name an illness, so they stay off the device. */
export const requestPages = (filters) => readPages("/attendance/requests", filters, secret);
export const fileRequest = (request) => post("/attendance/requests", request);
export const withdrawRequest = (id) => remove(`/attendance/requests/${id}`);
