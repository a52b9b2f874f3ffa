import { post, read, readAll, readPages } from "./client";

// Nothing of Curhat is written to the device, not even that there is a thread.
const SECRET = { secret: true };

export const curhatStatus = () => read("/curhat/status", undefined, SECRET);
export const threadPages = (status) => readPages("/curhat/threads", { status }, SECRET);
export const threadById = (id) => read(`/curhat/threads/${id}`, undefined, SECRET);
export const allMessages = (id) => readAll(`/curhat/threads/${id}/messages`, undefined, SECRET);
export const accessLogPages = () => readPages("/curhat/log", undefined, SECRET);

export const openThread = (body) => post("/curhat/threads", body);
export const sendMessage = (id, body) => post(`/curhat/threads/${id}/messages`, body);
export const markThreadRead = (id, upTo) => post(`/curhat/threads/${id}/read`, { upTo });
export const closeThread = (id) => post(`/curhat/threads/${id}/close`);
export const unsealThreads = (id) => post(`/curhat/threads/${id}/unseal`);
export const auditThreads = (body) => post("/curhat/audits", body);
