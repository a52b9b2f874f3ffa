import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { lessonChangeInput } from "../../../rules/inputs/teaching.js";
import { isMoved } from "../../../rules/lessons.js";
import { directory } from "../../services/api/school";
import { changeLesson } from "../../services/api/teaching";
import { tellDone } from "../../services/feedback";
import {
  ChipsField,
  DateField,
  Form,
  namedOptions,
  SelectField,
  SubmitButton,
  TextField,
} from "../form";
import { Button, Dialog } from "../kit";
import { TimeFields } from "./TimeFields";
import { lessonName, lessonTime } from "./wording";

const PLANS = ["kept", "moved", "cancelled"];

function valuesOf(lesson) {
  const { date, start, end, cancelled, substituteId, note } = lesson;
  const held = isMoved(lesson) ? "moved" : "kept";
  return {
    plan: cancelled ? "cancelled" : held,
    movedTo: { date, start, end },
    substituteId,
    note,
  };
}

const toBody = ({ plan, movedTo, ...rest }) => ({
  ...rest,
  cancelled: plan === "cancelled",
  movedTo: plan === "moved" ? movedTo : null,
});

export function LessonChangeDialog({ lesson, onClose }) {
  const { t } = useTranslation();
  const teachers = useQuery(directory({ role: "teacher" }));
  const planned = { date: lesson.plannedDate, start: lesson.plannedStart, end: lesson.plannedEnd };
  function leave() {
    tellDone(t("teaching.classTold"));
    onClose();
  }
  return (
    <Dialog title={lessonName(lesson)} message={lessonTime(planned)} onClose={onClose}>
      <Form
        draftName={`lesson:${lesson.id}`}
        initialValues={valuesOf(lesson)}
        schema={lessonChangeInput}
        toBody={toBody}
        onSubmit={(change) => changeLesson(lesson.id, change)}
        onSaved={leave}
      >
        {({ values: { plan } }) => (
          <>
            <ChipsField
              name="plan"
              label={t("teaching.plan")}
              options={PLANS.map((value) => ({ value, label: t(`teaching.plans.${value}`) }))}
            />
            {plan === "moved" ? (
              <>
                <DateField name="movedTo.date" label={t("common.date")} />
                <TimeFields prefix="movedTo." />
              </>
            ) : null}
            {plan === "cancelled" ? null : (
              <SelectField
                name="substituteId"
                label={t("teaching.substitute")}
                none={t("teaching.noSubstitute")}
                options={namedOptions(teachers.data?.filter(({ id }) => id !== lesson.teacherId))}
              />
            )}
            <TextField name="note" label={t("teaching.note")} maxLength={200} />
            <SubmitButton />
          </>
        )}
      </Form>
      <Button look="outlined" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
