import { GRADE_YEARS } from "./schoolYear.js";

const ROMAN = { 7: "VII", 8: "VIII", 9: "IX" };
const GRADE_FIRST =
  /^(?:kelas|kls|class|grade)?[\s.:]*(0?[789](?!\d)|VIII|VII|IX)[\s._/,–-]*(.*)$/i;

const yearOf = (grade) =>
  Number(grade) || GRADE_YEARS.find((year) => ROMAN[year] === grade.toUpperCase());

/** "7a", "VII-A" and "Kelas 7 A" are all `{ name: "7A", year: 7 }`. Undefined if it names no grade. */
export function readClassName(typed) {
  const [, grade, section] = GRADE_FIRST.exec(typed.trim()) ?? [];
  if (!grade) return undefined;
  const year = yearOf(grade);
  if (/^\d/.test(section)) return { name: `${year}.${section}`, year };
  return { name: section.length > 1 ? `${year} ${section}` : year + section.toUpperCase(), year };
}

/** Equal for two ways of writing one class. */
export const classKeyOf = (typed) =>
  (readClassName(typed)?.name ?? typed).toLowerCase().replace(/[\s._/–-]+/g, "");

/** Where a class usually goes next year, among the school's `classes`. Null for the last grade. */
export function nextClassName({ name, year }, classes) {
  if (year === GRADE_YEARS.at(-1)) return null;
  const [, grade, section] = GRADE_FIRST.exec(name) ?? [];
  const guess = grade
    ? name.replace(grade, Number(grade) ? String(year + 1) : ROMAN[year + 1])
    : `${year + 1} ${name}`;
  const nextKey = classKeyOf(grade ? `${year + 1} ${section}` : guess);
  return classes.find((other) => classKeyOf(other.name) === nextKey)?.name ?? guess;
}
