import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { slotInput } from "../../../rules/inputs/teaching.js";
import { SCHOOL_WEEKDAYS } from "../../../rules/timetable.js";
import { allClasses, allSubjects, directory } from "../../services/api/school";
import { saveSlot } from "../../services/api/teaching";
import { Form, namedOptions, SelectField, SubmitButton } from "../form";
import { Button, ButtonRow, Dialog, Row } from "../kit";
import { TimeFields } from "./TimeFields";

const BLANK = {
  classId: null,
  subjectId: null,
  teacherId: null,
  weekday: 1,
  start: "07:00",
  end: "07:40",
};

/** Edits `slot` if it has an id. Otherwise it holds what is already known of a new one. */
export function SlotDialog({ slot, onClose, onDelete }) {
  const { t } = useTranslation();
  const classes = useQuery(allClasses());
  const subjects = useQuery(allSubjects());
  const teachers = useQuery(directory({ role: "teacher" }));
  const days = SCHOOL_WEEKDAYS.map((value) => ({ value, label: t(`teaching.weekdays.${value}`) }));
  return (
    <Dialog title={t(slot.id ? "teaching.editSlot" : "teaching.addSlot")} onClose={onClose}>
      <Form
        initialValues={{ ...BLANK, ...slot }}
        schema={slotInput}
        onSubmit={(body) => saveSlot(slot.id, body)}
        onSaved={onClose}
      >
        <SelectField
          name="subjectId"
          label={t("common.subject")}
          options={namedOptions(subjects.data)}
        />
        <SelectField
          name="teacherId"
          label={t("teaching.teacher")}
          options={namedOptions(teachers.data)}
        />
        <Row top>
          <SelectField
            grow
            name="classId"
            label={t("common.class")}
            options={namedOptions(classes.data)}
          />
          <SelectField grow name="weekday" label={t("teaching.day")} options={days} />
        </Row>
        <TimeFields />
        <SubmitButton />
      </Form>
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
        {slot.id && <Button look="danger" label={t("common.delete")} onPress={onDelete} />}
      </ButtonRow>
    </Dialog>
  );
}
