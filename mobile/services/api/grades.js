import { readAll } from "./client";

export const ownGrades = () => readAll("/grades");
