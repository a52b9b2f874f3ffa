/** With fewer papers than this, figures about single questions or pairs are mostly luck. */
export const MIN_PAPERS = 10;

export const HARD_BELOW = 0.3;
export const EASY_ABOVE = 0.7;
export const WEAK_BELOW = 0.2;

// Just over a half, so that rounding cannot make a majority of an even split.
const MAJORITY = 0.501;
const IDLE_BELOW = 0.05;
const BLANK_ABOVE = 0.2;

export function levelOf(difficulty) {
  if (difficulty < HARD_BELOW) return "hard";
  return difficulty > EASY_ABOVE ? "easy" : "medium";
}

export function reliabilityLevelOf(reliability) {
  if (reliability < 0.6) return "low";
  return reliability < 0.8 ? "fair" : "high";
}

/** The option that behaves as a key should: most of the strong choose it, and more so than the weak. */
function likelierKey({ correctIndex }, { options }) {
  const key = options[correctIndex];
  if (!key || key.correlation > 0) return -1;
  // An option that everyone chose has no correlation.
  return options.findIndex(
    ({ upper, correlation }, index) =>
      index !== correctIndex && upper > MAJORITY && (correlation === null || correlation > 0),
  );
}

/** What a teacher should look at in one question, most serious first, as `{ kind, options? }`. */
export function hintsFor(question, item, paperCount) {
  if (paperCount < MIN_PAPERS) return [];
  const { difficulty, discrimination, options, blank } = item;
  const suspect = likelierKey(question, item);
  if (suspect >= 0) return [{ kind: "key", options: [suspect] }];
  if (difficulty > 0.9) return [{ kind: "tooEasy" }];
  const idle = options.flatMap(({ count }, index) =>
    index !== question.correctIndex && count < paperCount * IDLE_BELOW ? index : [],
  );
  const isReversed = discrimination < -0.1;
  return [
    isReversed && { kind: "reversed" },
    difficulty < 0.2 && { kind: "tooHard" },
    !isReversed && discrimination < WEAK_BELOW && { kind: "weak" },
    blank > paperCount * BLANK_ABOVE && { kind: "oftenBlank" },
    idle.length > 0 && { kind: "idleOptions", options: idle },
  ].filter(Boolean);
}
