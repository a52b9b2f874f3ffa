import { SECOND } from "../../../rules/schoolTime.js";
import { translator } from "../../locales";

const { t } = translator;
const NAMES_SHOWN = 3;

export const idsOf = (students) => students.map(({ studentId }) => studentId);

export const attemptIdsOf = (students) => students.map(({ attempt }) => attempt.id);

export const classOptionsOf = (students) =>
  [...new Map(students.map(({ classId, className }) => [classId, className]))]
    .filter(([classId]) => classId)
    .map(([value, label]) => ({ value, label }));

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** A few people by name, or many by number. */
export const namesOf = (people) =>
  people.length > NAMES_SHOWN
    ? t("monitor.students", { count: people.length })
    : people.map(({ name }) => name).join(", ");

export const deedOf = ({ action, minutes }) =>
  joined(
    t(`monitor.auditActions.proctoring_${action}`),
    minutes && `+${t("common.minutes", { count: minutes })}`,
  );

export function formatLength(durationMs) {
  const seconds = Math.max(1, Math.round(durationMs / SECOND));
  return seconds < 120
    ? t("monitor.seconds", { count: seconds })
    : t("common.minutes", { count: Math.round(seconds / 60) });
}
