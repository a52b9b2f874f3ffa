import { useTranslation } from "react-i18next";
import { formatDate, formatNumber, formatTime } from "../../../services/formats";
import { ListRow } from "../../kit";
import { labelOf } from "./actions";

const COUNTED = [
  "question",
  "minutes",
  "count",
  "added",
  "changed",
  "removed",
  "refused",
  "placed",
  "graduates",
  "leavers",
];

const shown = (value) => (typeof value === "string" ? value : formatNumber(value));

/** Those of an entry's details that mean something to a reader. */
function factsOf(details, t) {
  const { fields = [], active, role, previousRole, from, to, date } = details;
  const roleName = (name) => t(`common.roles.${name}`);
  const edited = fields.filter((name) => !["active", "role"].includes(name));
  return [
    active !== undefined && t(active ? "auditLog.reactivated" : "auditLog.deactivated"),
    previousRole && `${roleName(previousRole)} → ${roleName(role)}`,
    active === undefined &&
      edited
        .map((name) => t(`people.fields.${name === "classId" ? "className" : name}`))
        .join(", "),
    date && formatDate(date),
    ...COUNTED.filter((name) => details[name]).map(
      (name) => `${t(`auditLog.facts.${name}`)}: ${details[name]}`,
    ),
    (from ?? to ?? null) !== null && `${shown(from)} → ${shown(to)}`,
  ];
}

export function LogEntry({
  entry: { at, action, actorName, personName, examTitle, reason, details },
}) {
  const { t } = useTranslation();
  const line = (parts) => parts.filter(Boolean).join(" · ");
  return (
    <ListRow
      heading={labelOf(action)}
      detail={[
        line([personName, examTitle ?? details.title, details.name, ...factsOf(details, t)]),
        reason && `${t("common.reason")}: ${reason}`,
        line([
          `${formatDate(at)} ${formatTime(at)}`,
          actorName ? t("auditLog.by", { name: actorName }) : t("auditLog.byCommand"),
        ]),
      ]}
    />
  );
}
