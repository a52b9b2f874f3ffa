import { z } from "zod";
import { ROLES } from "../roles.js";
import { TIME_ZONES } from "../schoolTime.js";
import { blankable, id, text, verbatim } from "./fields.js";
import { problem } from "./problems.js";

export const passcode = verbatim(128).min(6);
export const deviceId = text(100);
export const email = z.string().trim().toLowerCase().max(200).pipe(z.email());

const SIGN_IN_NUMBER = /^[\w./-]{1,30}$/;

// A NIP is usually written in four groups.
export const signInNumber = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ""))
  .regex(SIGN_IN_NUMBER);

const BLANKABLE = {
  email,
  studentNumber: signInNumber,
  employeeNumber: signInNumber,
  classId: id,
};

const blankableFields = (finish) =>
  Object.fromEntries(
    Object.entries(BLANKABLE).map(([name, schema]) => [name, finish(blankable(schema))]),
  );

const named = { name: text(120), role: z.enum(ROLES) };

export const hasSignInName = (person) =>
  Boolean(person.email || person[person.role === "student" ? "studentNumber" : "employeeNumber"]);

export const NO_SIGN_IN_NAME = [
  "Isi email, atau nomor siswa atau pegawai",
  "Enter an email address, or a student or employee number",
];

/** With no passcode, the person cannot sign in until their login card is made. */
export const newProfileInput = z
  .object({ ...named, ...blankableFields((field) => field), passcode: blankable(passcode) })
  .refine(hasSignInName, problem(NO_SIGN_IN_NAME, "email"));

/** What is left out stays as it is. */
export const profileChanges = z
  .object({
    ...named,
    ...blankableFields((field) => field.unwrap()),
    active: z.boolean(),
    canAudit: z.boolean(),
  })
  .partial();

export const firstAdminInput = z.object({
  schoolName: text(120),
  timeZone: z.enum(Object.keys(TIME_ZONES)),
  name: text(120),
  email,
  passcode,
});

export const passkeyInput = z.object({ name: text(60), currentPasscode: verbatim(128).min(1) });
