import { z } from "zod";
import { VIOLATION_KINDS } from "../examLimits.js";
import { VIOLATION_CAUSES } from "../violations.js";
import { id, timestamp } from "./fields.js";

export const violationInput = z.object({
  id,
  kind: z.enum(VIOLATION_KINDS),
  cause: z.enum(VIOLATION_CAUSES).nullish(),
  durationMs: z.int().min(0).nullish(),
  at: timestamp.optional(),
});
