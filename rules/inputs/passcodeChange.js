import { z } from "zod";
import { passcode } from "./accounts.js";
import { verbatim } from "./fields.js";
import { problem } from "./problems.js";

/** The form asks twice, since a mistyped passcode takes an admin's reset to undo. */
export const passcodeChangeInput = z
  .object({ currentPasscode: verbatim(128).min(1), passcode, repeated: z.string() })
  .refine(
    (change) => change.repeated === change.passcode,
    problem(["Kedua kode sandi tidak sama", "The two passcodes differ"], "repeated"),
  );
