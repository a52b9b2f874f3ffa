import { say } from "../../rules/language.js";

/** A request that is turned down on purpose. The reply is `{ code, message, field?, details? }`. */
export class Refusal extends Error {
  constructor({ status, code, text, field }, values = {}) {
    super(code);
    Object.assign(this, { status, code, text, values, field: values.field ?? field });
  }

  replyIn(language) {
    const { code, field, values } = this;
    return { code, message: say(this.text, language, values), field, details: values.details };
  }
}

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Turns `{ wrongToken: [status, Indonesian, English, field?] }` into `refuse.wrongToken(values)`,
 * whose code is "wrong_token". `values` fills {{placeholders}}, and may hold `field` and `details`.
 */
export function defineRefusals(table) {
  const makers = Object.entries(table).map(([name, [status, indonesian, english, field]]) => [
    name,
    (values) =>
      new Refusal({ status, code: snakeCase(name), text: [indonesian, english], field }, values),
  ]);
  return Object.fromEntries(makers);
}

export const common = defineRefusals({
  badRequest: [400, "Permintaan tidak dapat dibaca", "The request could not be read"],
  invalidInput: [400, "{{field}}: {{message}}", "{{field}}: {{message}}"],
  unknownReference: [400, "{{field}}: tidak ditemukan", "{{field}}: not found"],
  signInRequired: [401, "Silakan masuk lagi", "Please sign in again"],
  forbidden: [403, "Akun ini tidak memiliki akses", "This account has no access to that"],
  notFound: [404, "Tidak ditemukan", "Not found"],
  duplicate: [409, "Data ini sudah ada", "This already exists"],
  inUse: [
    409,
    "Data ini masih dipakai, atau merujuk data yang sudah dihapus",
    "This is still in use, or refers to something deleted",
  ],
  tooLarge: [413, "Kiriman terlalu besar", "That is too large to send"],
  tooManyRequests: [
    429,
    "Terlalu banyak permintaan. Tunggu sebentar",
    "Too many requests. Wait a moment",
  ],
  serverFault: [
    500,
    "Terjadi kesalahan di server. Coba lagi",
    "Something went wrong on the server. Try again",
  ],
  unavailable: [
    503,
    "Server sedang tidak dapat menyimpan. Coba lagi sebentar",
    "The server cannot store anything just now. Try again shortly",
  ],
});

/** Returns the row, or refuses with 404. */
export function found(row) {
  if (!row) throw common.notFound();
  return row;
}
