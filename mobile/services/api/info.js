import { post, put, read, readPages, remove } from "./client";

export const infoPages = (filters) => readPages("/info", filters);
export const infoById = (id) => read(`/info/${id}`);
export const latestAnnouncements = () => read("/info", { kind: "announcement", limit: 3 });

export const publishInfo = (item) => post("/info", item);
export const replaceInfo = (id, item) => put(`/info/${id}`, item);
export const deleteInfo = (id) => remove(`/info/${id}`);
export const markInfoRead = (id) => post(`/info/${id}/read`);
