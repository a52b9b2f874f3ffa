import { z } from "zod";
import { ROLES } from "../roles.js";
import { TIME_ZONES } from "../schoolTime.js";
import { blankable, id, text, verbatim } from "./fields.js";
import { problem } from "./problems.js";

export const passcode = verbatim(128).min(6);
export const deviceId = text(100);
export const email = z.string().trim().toLowerCase().max(200).pipe(z.email());

export const profileFields = z.object({
  name: text(120),
  role: z.enum(ROLES),
  email: blankable(email),
  studentNumber: blankable(
    z
      .string()
      .trim()
      .regex(/^[\w./-]{1,30}$/),
  ),
  employeeNumber: blankable(text(30)),
  classId: blankable(id),
});

export const withSignInName = (schema) =>
  schema.refine(
    (profile) => profile.email || profile.studentNumber,
    problem(["Isi email atau nomor siswa", "Enter an email address or a student number"], "email"),
  );

export const newProfileInput = withSignInName(profileFields.extend({ passcode }));

export const firstAdminInput = z.object({
  schoolName: text(120),
  timeZone: z.enum(Object.keys(TIME_ZONES)),
  name: text(120),
  email,
  passcode,
});
