export const GRADE_YEARS = [7, 8, 9];

/** What can happen to a pupil at promotion, other than going with their class. */
export const PUPIL_OUTCOMES = ["repeats", "moves", "leaves"];

/** The national calendar's semester around a date: odd from July, even from January. */
export function usualSemesterOn(date) {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= "07"
    ? { name: `Ganjil ${year}/${year + 1}`, startsOn: `${year}-07-01`, endsOn: `${year}-12-31` }
    : { name: `Genap ${year - 1}/${year}`, startsOn: `${year}-01-01`, endsOn: `${year}-06-30` };
}
