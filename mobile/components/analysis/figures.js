import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { translator } from "../../locales";
import { formatNumber } from "../../services/formats";

// Adding 0 turns a rounded −0 into 0.
export const fixed = (value, places) =>
  formatNumber(value === null ? null : (Number(value.toFixed(places)) + 0).toFixed(places));

export const percent = (share) => `${Math.round(share * 100)}%`;

export const hintText = ({ kind, options = [] }) =>
  translator.t(`analysis.hints.${kind}`, {
    options: options.map((index) => OPTION_LETTERS[index]).join(", "),
  });

export const doubtsKey = ({ hints }) => hints.some(({ kind }) => kind === "key");

/** A question that needs work, as opposed to one that is only easy or has an idle option. */
export const needsLook = ({ hints }) =>
  hints.some(({ kind }) => !["tooEasy", "idleOptions"].includes(kind));

/** `[label, value]` pairs, for the screen and for print. */
export function scoreFacts({ papers, scores, passMark }) {
  const label = (name) => translator.t(`analysis.${name}`, { mark: formatNumber(passMark) });
  return [
    [label("papers"), papers],
    [label("mean"), fixed(scores.mean, 1)],
    [label("median"), fixed(scores.median, 1)],
    [label("range"), `${formatNumber(scores.lowest)} – ${formatNumber(scores.highest)}`],
    [label("deviation"), fixed(scores.deviation, 1)],
    passMark !== null && [label("passed"), `${scores.passed} (${percent(scores.passed / papers)})`],
  ].filter(Boolean);
}
