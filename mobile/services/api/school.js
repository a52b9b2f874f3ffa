import { read, readAll } from "./client";
import { exchange } from "./transport";

/** Needs no sign-in, and must not wait for one. */
export const schoolSettings = () =>
  read("/school", undefined, { queryFn: async () => (await exchange({ url: "/school" })).data });
export const ownProfile = () => read("/me");
export const allClasses = () => readAll("/classes");
export const allSubjects = () => readAll("/subjects");
export const directory = (filters) => readAll("/directory", filters);
