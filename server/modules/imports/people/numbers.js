import { signInNumber } from "../../../../rules/inputs/accounts.js";
import { RowProblem } from "../problems.js";

const NISN_DIGITS = 10;
// A NISN begins with the last three digits of the year of birth, so Excel drops three zeros at most.
const NISN = /^\d{7,10}$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;
const GROUPED = /^\d{1,3}([.,])\d{3}(\1\d{3})+$/;
// A NIP ends in a serial number from 001. Excel keeps 15 of its 18 digits.
const ROUNDED_NIP = /^\d{15}000$/;

/** Undoes what a spreadsheet does to a whole number, or refuses if digits were lost. */
function digitsOf(cell) {
  const [, first, rest = "", exponent] = SCIENTIFIC.exec(cell) ?? [];
  if ((first && rest.length !== Number(exponent)) || ROUNDED_NIP.test(cell))
    throw new RowProblem("roundedNumber", { value: cell });
  return first ? first + rest : cell.replace(/\s/g, "").replace(/^(\d+)[.,]00?$/, "$1");
}

const isBlank = (cell) => !cell || /^0+$/.test(cell);

export function readNisn(cell) {
  if (isBlank(cell)) return undefined;
  const typed = digitsOf(cell);
  const digits = GROUPED.test(typed) ? typed.replace(/\D/g, "") : typed;
  if (!NISN.test(digits)) throw new RowProblem("badNisn", { value: cell });
  return digits.padStart(NISN_DIGITS, "0");
}

/** A number that the school or the state gave out, such as a NIS or a NIP. */
export function readNumber(cell) {
  if (isBlank(cell)) return undefined;
  const { data } = signInNumber.safeParse(digitsOf(cell));
  if (!data) throw new RowProblem("badNumber", { value: cell });
  return data;
}

/** Splits the cell of a column headed "NIS / NISN". */
export function splitNumbers(cell = "") {
  const parts = cell.split("/").map((part) => part.trim());
  const nisn = parts.findLast((part) => /^\d{8,10}$/.test(part));
  return { nisn, nis: parts.filter((part) => part !== nisn && /\w/.test(part)).join("/") };
}
