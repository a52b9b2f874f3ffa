import { z } from "zod";
import { problem } from "../../../rules/inputs/problems.js";
import { schoolDate } from "../../../rules/inputs/teaching.js";
import { DAY } from "../../../rules/schoolTime.js";

const MAX_DAYS = 62;

function isShortRange({ from, to }) {
  const days = (Date.parse(to) - Date.parse(from)) / DAY;
  return days >= 0 && days < MAX_DAYS;
}

/** A query string with `from` and `to`, both included, and the route's own `filters`. */
export const dateRange = (filters) =>
  z
    .object({ from: schoolDate, to: schoolDate, ...filters })
    .refine(
      isShortRange,
      problem([`Pilih rentang 1 sampai ${MAX_DAYS} hari`, `Choose 1 to ${MAX_DAYS} days`], "to"),
    );
