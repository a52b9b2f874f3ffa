import { TEXTS, translator } from "../../../locales";

/** Each area words its own actions, under `auditActions`. This maps an action's name to its text's key. */
const TEXT_KEYS = Object.fromEntries(
  Object.entries(TEXTS).flatMap(([area, { auditActions = {} }]) =>
    Object.keys(auditActions).map((name) => [name, `${area}.auditActions.${name}`]),
  ),
);
const NAMES = Object.keys(TEXT_KEYS);

const PREFIXES = {
  accounts: /^(profile|import)_/,
  grades: /^(grade|assessment)_/,
  exams: /^(exam|proctoring)_/,
  other: /./,
};

export const TOPICS = Object.keys(PREFIXES);

export function labelOf(action) {
  const key = TEXT_KEYS[action.replace(".", "_")];
  return key ? translator.t(key) : action;
}

const listOf = (test) => NAMES.filter(test).join(",");

export const actionsAbout = (topic) =>
  listOf((name) => TOPICS.find((each) => PREFIXES[each].test(name)) === topic);

export const actionsWorded = (search) =>
  listOf((name) => labelOf(name).toLowerCase().includes(search.toLowerCase()));
