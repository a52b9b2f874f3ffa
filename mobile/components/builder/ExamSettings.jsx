import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { EXAM_TYPES } from "../../../rules/examLimits.js";
import { MINUTE } from "../../../rules/schoolTime.js";
import { allClasses, allSubjects } from "../../services/api/school";
import { zoneLabel } from "../../services/formats";
import {
  CheckField,
  ChipsField,
  DateTimeField,
  namedOptions,
  NumberField,
  SelectField,
  TextField,
} from "../form";
import { Column, Loaded, Notice, Panel } from "../kit";
import { ExamClashes } from "../teaching/ExamClashes";
import { CoAuthorsField } from "./CoAuthorsField";

export function ExamSettings({ isCreator }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const { id: examId } = useLocalSearchParams();
  const subjects = useQuery(allSubjects());
  const classes = useQuery(allClasses());
  const types = EXAM_TYPES.map((value) => ({ value, label: t(`common.examTypes.${value}`) }));
  const minutes = Math.floor((Date.parse(values.closesAt) - Date.parse(values.opensAt)) / MINUTE);
  return (
    <>
      <Panel title={t("builder.about")}>
        <TextField name="title" label={t("builder.title")} maxLength={150} />
        <SelectField
          name="subjectId"
          label={t("common.subject")}
          options={namedOptions(subjects.data)}
        />
        <ChipsField name="type" label={t("builder.type")} options={types} />
        <Loaded quiet query={classes} rows={1}>
          {(rows) => (
            <ChipsField name="classIds" label={t("builder.classes")} options={namedOptions(rows)} />
          )}
        </Loaded>
      </Panel>
      <Panel title={t("builder.schedule")}>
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
          examId={examId}
        />
        <NumberField name="durationMin" label={t("builder.durationMin")} inputMode="numeric" />
        {minutes > 0 && minutes < values.durationMin ? (
          <Notice tone="warn" message={t("builder.shortWindow", { minutes })} />
        ) : null}
      </Panel>
      <Panel title={t("builder.rules")}>
        <Column gap="none">
          <CheckField name="shuffleQuestions" label={t("builder.shuffleQuestions")} />
          <CheckField name="shuffleOptions" label={t("builder.shuffleOptions")} />
          <CheckField name="showResult" label={t("builder.showResult")} />
        </Column>
        <NumberField name="maxViolations" label={t("builder.maxViolations")} inputMode="numeric" />
        <NumberField name="passMark" label={t("builder.passMark")} />
        {isCreator ? (
          <CoAuthorsField
            name="coAuthorIds"
            label={t("builder.coAuthors")}
            hint={t("builder.coAuthorHint")}
          />
        ) : null}
      </Panel>
    </>
  );
}
