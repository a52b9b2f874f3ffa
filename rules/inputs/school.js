import { z } from "zod";
import { TIME_ZONES } from "../schoolTime.js";
import { blankable, id, mediaUrl, text } from "./fields.js";

export const GRADE_YEARS = [7, 8, 9];

export const classInput = z.object({
  name: text(30),
  year: z.literal(GRADE_YEARS),
  homeroomTeacherId: blankable(id),
});

export const subjectInput = z.object({ name: text(80) });

export const schoolInput = z.object({
  name: text(120),
  timeZone: z.enum(Object.keys(TIME_ZONES)),
  logoUrl: blankable(mediaUrl),
});
