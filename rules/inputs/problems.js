import { say } from "../language.js";

const TEXTS = {
  required: ["Wajib diisi", "Required"],
  invalid: ["Isian ini tidak sah", "This value is not valid"],
  number: ["Isi dengan angka", "Enter a number"],
  int: ["Isi dengan bilangan bulat", "Enter a whole number"],
  email: ["Isi dengan alamat email yang benar", "Enter a valid email address"],
  oneOf: ["Pilih salah satu: {{values}}", "Choose one of: {{values}}"],
  too_small: {
    string: ["Minimal {{limit}} karakter", "At least {{limit}} characters"],
    array: ["Minimal {{limit}}", "At least {{limit}} needed"],
    number: ["Minimal {{limit}}", "At least {{limit}}"],
  },
  too_big: {
    string: ["Maksimal {{limit}} karakter", "At most {{limit}} characters"],
    array: ["Maksimal {{limit}}", "At most {{limit}} allowed"],
    number: ["Maksimal {{limit}}", "At most {{limit}}"],
  },
};

function textOf(issue) {
  if (issue.params?.text) return issue.params.text;
  if ([undefined, null, ""].includes(issue.input)) return TEXTS.required;
  if (issue.code === "invalid_value") return TEXTS.oneOf;
  if (issue.code === "too_small" || issue.code === "too_big") {
    return TEXTS[issue.code][issue.origin] ?? TEXTS[issue.code].number;
  }
  return TEXTS[issue.expected ?? issue.format] ?? TEXTS.invalid;
}

/** Checks input against a schema. Problems come back as {field, message}, for a form or a reply. */
export function readInput(schema, input, language) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data, problems: [] };
  const problems = result.error.issues.map((issue) => ({
    field: issue.path.join("."),
    message: say(textOf(issue), language, {
      limit: issue.minimum ?? issue.maximum,
      values: issue.values?.join(", "),
    }),
  }));
  return { problems };
}

/** Options for zod's `refine`: an [Indonesian, English] message, on the field at `path`. */
export const problem = (text, ...path) => ({ params: { text }, path });
