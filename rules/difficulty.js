/** The bands that Indonesian item analysis uses, for the share of a question's points that were earned. */
export function difficultyOf(facility) {
  if (facility <= 0.3) return "hard";
  return facility <= 0.7 ? "medium" : "easy";
}
