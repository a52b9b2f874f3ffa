export const EXAM_TYPES = ["exam", "daily_test", "quiz"];
export const VIOLATION_KINDS = ["left_app", "screenshot", "multi_device"];

export const EXAM_LIMITS = {
  questions: 500,
  minOptions: 2,
  maxOptions: 5,
  questionLength: 10_000,
  optionLength: 2000,
  essayLength: 10_000,
  points: 1000,
  durationMin: 600,
};

export const OPTION_LETTERS = "ABCDE";
