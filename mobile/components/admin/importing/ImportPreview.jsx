import { useState } from "react";
import { useTranslation } from "react-i18next";
import { say } from "../../../../rules/language.js";
import { WEEKDAY_NAMES } from "../../../../rules/timetable.js";
import { Body, Chips, Detail, ListRow, Notice, RowList } from "../../kit";

// What most needs a look comes first.
const STATUSES = ["refused", "removed", "changed", "added", "unchanged"];

function PreviewRow({
  entry: { sheet, row, label, detail, role, weekday, status, changes, messages },
}) {
  const { t, i18n } = useTranslation();
  const facts = [
    sheet,
    row && t("imports.row", { row }),
    role && t(`common.roles.${role}`),
    weekday && say(WEEKDAY_NAMES[weekday], i18n.language),
    detail,
  ];
  return (
    <ListRow heading={label || "–"} detail={facts.filter(Boolean).join(" · ")}>
      {changes.map(({ field, from, to }) => (
        <Detail key={field} tone="info">
          {`${t([`people.fields.${field}`, `imports.fields.${field}`])}: ${from ?? "–"} → ${to}`}
        </Detail>
      ))}
      {messages.map((message) => (
        <Detail key={message} tone={status === "refused" ? "bad" : "warn"}>
          {message}
        </Detail>
      ))}
    </ListRow>
  );
}

export function ImportPreview({ kind, fileName, preview }) {
  const { t } = useTranslation();
  const { counts, newNames, rows } = preview;
  const present = STATUSES.filter((status) => counts[status]);
  const [shown, setShown] = useState(present[0]);
  const options = present.map((value) => ({
    value,
    label: `${t(`imports.statuses.${value}`)} (${counts[value]})`,
  }));
  const listed = rows.filter(({ status }) => status === shown);
  const hasNotes = ({ messages }) => messages.length > 0;
  return (
    <RowList
      query={{ data: preview }}
      refreshControl={undefined}
      items={[...listed.filter(hasNotes), ...listed.filter((entry) => !hasNotes(entry))]}
      keyOf={(_, index) => `${shown} ${index}`}
      renderRow={(entry) => <PreviewRow entry={entry} />}
      empty={t("imports.nothingNew")}
      header={
        <>
          <Body bold>{t("imports.previewOf", { fileName })}</Body>
          {counts.refused ? (
            <Notice tone="warn" message={t("imports.refusedHint", { count: counts.refused })} />
          ) : null}
          {newNames.length ? (
            <Notice message={t(`imports.${kind}.newNames`, { names: newNames.join(", ") })} />
          ) : null}
          <Chips label={t("people.show")} options={options} value={shown} onChange={setShown} />
        </>
      }
    />
  );
}
