import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { examCopyInput } from "../../../rules/inputs/teaching.js";
import { DAY } from "../../../rules/schoolTime.js";
import { allClasses } from "../../services/api/school";
import { copyExam } from "../../services/api/teaching";
import { tellDone } from "../../services/feedback";
import { zoneLabel } from "../../services/formats";
import { serverNow } from "../../services/serverClock";
import { ChipsField, DateTimeField, Form, namedOptions, SubmitButton, TextField } from "../form";
import { Detail, Loaded, Panel } from "../kit";
import { ExamClashes } from "./ExamClashes";

const WEEK = 7 * DAY;

/** The original's times or, once it has closed, the next such weekday and hour. */
function startingValues({ title, opensAt, closesAt }) {
  const isOver = Date.parse(closesAt) <= serverNow();
  const weeks = isOver ? Math.ceil((serverNow() - Date.parse(opensAt)) / WEEK) : 0;
  const later = (iso) => new Date(Date.parse(iso) + weeks * WEEK).toISOString();
  return {
    title,
    classIds: [],
    opensAt: later(opensAt),
    closesAt: later(closesAt),
    status: "draft",
  };
}

export function CopyForm({ exam }) {
  const { t } = useTranslation();
  const classes = useQuery(allClasses());
  const [initialValues] = useState(() => startingValues(exam));
  const statuses = ["draft", "published"].map((value) => ({
    value,
    label: t(`teaching.copyStatuses.${value}`),
  }));
  function open(copy) {
    tellDone(t("teaching.copied"));
    router.replace(`/portal/exams/${copy.id}`);
  }
  return (
    <Form
      draftName={`copy:${exam.id}`}
      initialValues={initialValues}
      schema={examCopyInput}
      onSubmit={(copy) => copyExam(exam.id, copy)}
      onSaved={open}
    >
      {({ values }) => (
        <Panel title={exam.title}>
          <Detail>{t("teaching.copyHint")}</Detail>
          <TextField name="title" label={t("builder.title")} maxLength={150} />
          <Loaded quiet query={classes} rows={1}>
            {(rows) => (
              <ChipsField
                name="classIds"
                label={t("builder.classes")}
                options={namedOptions(rows)}
              />
            )}
          </Loaded>
          <DateTimeField name="opensAt" label={t("builder.opensAt")} />
          <DateTimeField
            name="closesAt"
            label={t("builder.closesAt")}
            hint={t("builder.zoneHint", { zone: zoneLabel() })}
          />
          <ExamClashes
            classIds={values.classIds}
            opensAt={values.opensAt}
            closesAt={values.closesAt}
          />
          <ChipsField name="status" label={t("teaching.copyAs")} options={statuses} />
          <SubmitButton label={t("teaching.makeCopy")} />
        </Panel>
      )}
    </Form>
  );
}
