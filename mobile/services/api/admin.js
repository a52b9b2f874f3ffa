import { patch, post, put, read, readAll, readPages, remove } from "./client";
import { fetchBytes, postFile } from "./media";

// Lists of people stay off the device, which may be shared.
const SECRET = { secret: true };

export const saveSchool = (school) => put("/school", school);
export const setupChecklist = () => read("/school/checklist");
export const hideChecklist = (isHidden) => put("/school/checklist", { isHidden });

export const peoplePages = (filters) => readPages("/profiles", filters, SECRET);
export const activePeople = (filters) => readAll("/profiles", { ...filters, active: true }, SECRET);
export const personById = (id) => read(`/profiles/${id}`, undefined, SECRET);
export const addPerson = (person) => post("/profiles", person);
export const changePerson = (id, changes) => patch(`/profiles/${id}`, changes);
export const clearThrottle = (id) => remove(`/profiles/${id}/throttle`);
export const exportPerson = (id) => fetchBytes(`/profiles/${id}/export`);
export const erasePerson = (id) => post(`/profiles/${id}/erasure`);

// The reply is the only copy of the passcodes, so it is waited for however busy the server is.
export const makeLoginCards = async (profileIds) =>
  (await post("/login-cards", { profileIds }, { timeout: 120_000 })).items;

/** `catalogue` is "classes", "subjects" or "semesters". */
export const cataloguePages = (catalogue, filters) => readPages(`/${catalogue}`, filters);
export const saveEntry = (catalogue, id, entry) =>
  id ? put(`/${catalogue}/${id}`, entry) : post(`/${catalogue}`, entry);
export const setArchived = (catalogue, id, isArchived) =>
  (isArchived ? put : remove)(`/${catalogue}/${id}/archive`);
export const deleteEntry = (catalogue, id) => remove(`/${catalogue}/${id}`);

/** `kind` is "people" or "timetable". */
export const importTemplate = (kind) => fetchBytes(`/imports/${kind}/template`);
export const previewImport = (kind, ...upload) => postFile(`/imports/${kind}/preview`, ...upload);
export const confirmImport = (kind, ...upload) => postFile(`/imports/${kind}`, ...upload);

export const previewPromotion = (plan) => post("/promotions/preview", plan);
export const promote = (plan) => post("/promotions", plan);

export const logPages = (filters) => readPages("/audit-log", filters, SECRET);

export const backupStatus = () => read("/backups");
export const backUpNow = () => post("/backups");
