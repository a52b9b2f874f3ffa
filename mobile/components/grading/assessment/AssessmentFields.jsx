import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ASSESSMENT_KINDS } from "../../../../rules/inputs/grading.js";
import { allClasses, allSubjects } from "../../../services/api/school";
import {
  ChipsField,
  DateField,
  namedOptions,
  NumberField,
  SelectField,
  TextField,
} from "../../form";

/** The class is chosen once, because scores belong to its students. */
export function AssessmentFields({ isNew }) {
  const { t } = useTranslation();
  const classes = useQuery(allClasses());
  const subjects = useQuery(allSubjects());
  const kinds = ASSESSMENT_KINDS.map((value) => ({ value, label: t(`grading.kinds.${value}`) }));
  return (
    <>
      <TextField name="title" label={t("grading.title")} />
      <ChipsField name="kind" label={t("grading.assessment.kind")} options={kinds} />
      {isNew ? (
        <SelectField
          name="classId"
          label={t("common.class")}
          options={namedOptions(classes.data)}
        />
      ) : null}
      <SelectField
        name="subjectId"
        label={t("common.subject")}
        options={namedOptions(subjects.data)}
      />
      <DateField name="date" label={t("common.date")} />
      <NumberField
        name="passMark"
        label={t("grading.passMarkField")}
        hint={t("grading.passMarkHint")}
      />
    </>
  );
}
