import { levelOf } from "../../../rules/analysis/hints.js";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { translator } from "../../locales";
import { html, printReport, tableOf } from "../../services/reports";
import { fixed, hintText, percent, scoreFacts } from "./figures";

const text = (name) => translator.t(`analysis.${name}`);

const HEADINGS = [
  "number",
  "key",
  "difficulty",
  "discrimination",
  "correlation",
  "spread",
  "advice",
];

const rowOf = (item) => [
  item.number,
  OPTION_LETTERS[item.correctIndex],
  `${percent(item.difficulty)} ${text(`levels.${levelOf(item.difficulty)}`)}`,
  fixed(item.discrimination, 2),
  fixed(item.correlation, 2),
  item.options.map(({ count }, index) => `${OPTION_LETTERS[index]}:${count}`).join(" "),
  item.hints.map(hintText).join(" "),
];

/** The sheet that goes in a teacher's files. It names no student, so the similar pairs stay off it. */
export function printAnalysis(analysis, classId) {
  const facts = [...scoreFacts(analysis), [text("reliability"), fixed(analysis.reliability, 2)]];
  const classes = analysis.classes.filter(({ id }) => !classId || id === classId);
  return printReport({
    title: text("title"),
    subtitle: `${analysis.title} · ${classes.map(({ name }) => name).join(", ")}`,
    landscape: true,
    body: html`${tableOf(
      facts.map(([label]) => label),
      [facts.map(([, value]) => value)],
    )}
    ${tableOf(HEADINGS.map(text), analysis.items.map(rowOf))}`,
  });
}
