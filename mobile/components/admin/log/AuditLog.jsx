import { useState } from "react";
import { useTranslation } from "react-i18next";
import { logPages } from "../../../services/api/admin";
import { schoolToday } from "../../../services/formats";
import { ClockInput, Field } from "../../form";
import { Button, Chips, PagedList, Row } from "../../kit";
import { actionsAbout, actionsWorded, TOPICS } from "./actions";
import { LogEntry } from "./LogEntry";

function DateRange({ range, onChange }) {
  const { t } = useTranslation();
  const today = schoolToday();
  return (
    <>
      {range ? (
        <Row>
          {["from", "to"].map((end) => (
            <Field key={end} grow label={t(`auditLog.${end}`)}>
              <ClockInput
                mode="date"
                label={t(`auditLog.${end}`)}
                value={range[end]}
                onChange={(date) => onChange({ ...range, [end]: date })}
              />
            </Field>
          ))}
        </Row>
      ) : null}
      <Button
        small
        look="outlined"
        label={t(range ? "auditLog.anyDate" : "auditLog.chooseDates")}
        onPress={() => onChange(range ? null : { from: today, to: today })}
      />
    </>
  );
}

export function AuditLog({ personId }) {
  const { t } = useTranslation();
  const [topic, setTopic] = useState(null);
  const [range, setRange] = useState(null);
  const topics = [
    { value: null, label: t("common.all") },
    ...TOPICS.map((value) => ({ value, label: t(`auditLog.topics.${value}`) })),
  ];
  const pages = (search) =>
    logPages({
      ...range,
      personId,
      search,
      searchActions: search && actionsWorded(search),
      actions: topic ? actionsAbout(topic) : undefined,
    });
  return (
    <PagedList
      searchable
      pages={pages}
      header={
        <>
          <Chips label={t("people.show")} options={topics} value={topic} onChange={setTopic} />
          <DateRange range={range} onChange={setRange} />
        </>
      }
      renderRow={(entry) => <LogEntry entry={entry} />}
      empty={t("auditLog.empty")}
    />
  );
}
