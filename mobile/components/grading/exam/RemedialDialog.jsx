import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { remedialInput } from "../../../../rules/inputs/grading.js";
import { addDays, instantOf } from "../../../../rules/schoolTime.js";
import { createRemedial } from "../../../services/api/grading";
import { schoolToday, schoolZone } from "../../../services/formats";
import { CheckField, DateTimeField, TextField } from "../../form";
import { Detail, Notice } from "../../kit";
import { FormDialog } from "../FormDialog";

const TITLE_LENGTH = 150;

const tomorrowAt = (time) =>
  new Date(instantOf(addDays(schoolToday(), 1), time, schoolZone())).toISOString();

export function RemedialDialog({ book, students, onClose }) {
  const { t } = useTranslation();
  const unmarked = book.rows.filter(({ status }) => status === "unmarked").length;
  function open({ id, status }) {
    onClose();
    router.navigate(`/portal/exams/${id}${status === "draft" ? "/edit" : ""}`);
  }
  return (
    <FormDialog
      title={t("grading.remedial.button", { count: students.length })}
      action={t("grading.remedial.action")}
      initialValues={{
        title: t("grading.remedial.name", { title: book.title }).slice(0, TITLE_LENGTH),
        opensAt: tomorrowAt("07:00"),
        closesAt: tomorrowAt("15:00"),
        capped: true,
        isDraft: book.isReviewReleased,
      }}
      schema={remedialInput}
      toBody={({ isDraft, ...values }) => ({ ...values, status: isDraft ? "draft" : "published" })}
      onSubmit={(body) => createRemedial(book.id, body)}
      onSaved={open}
      onClose={onClose}
    >
      <Detail>{students.map(({ name }) => name).join(", ")}</Detail>
      {unmarked ? (
        <Notice tone="warn" message={t("grading.publish.leftOut", { count: unmarked })} />
      ) : null}
      {book.isReviewReleased ? (
        <Notice tone="warn" message={t("grading.remedial.keysKnown")} />
      ) : null}
      <TextField name="title" label={t("grading.title")} />
      <DateTimeField name="opensAt" label={t("grading.remedial.opens")} />
      <DateTimeField name="closesAt" label={t("grading.remedial.closes")} />
      <CheckField name="capped" label={t("grading.remedial.capped")} />
      <CheckField name="isDraft" label={t("grading.remedial.draft")} />
    </FormDialog>
  );
}
