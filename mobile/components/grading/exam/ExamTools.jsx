import { useState } from "react";
import { useTranslation } from "react-i18next";
import { mayStillSit } from "../../../../rules/gradebook.js";
import { passMarkInput } from "../../../../rules/inputs/grading.js";
import { useWrite } from "../../../hooks/useWrite";
import { releaseReview, setPassMark } from "../../../services/api/grading";
import { Check, NumberField } from "../../form";
import { Button, Column, confirm, Row } from "../../kit";
import { FormDialog } from "../FormDialog";
import { PublishingButton } from "../Publishing";
import { RemedialDialog } from "./RemedialDialog";

const TOOL = { small: true, look: "outlined" };

function ReviewSwitch({ book }) {
  const { t } = useTranslation();
  const release = useWrite((released) => releaseReview(book.id, released));
  async function change(released) {
    const message = [
      t("grading.review.warning"),
      book.rows.some(mayStillSit) && t("grading.review.stillSitting"),
      book.remedials.length > 0 && t("grading.review.sharedWithRemedial"),
    ]
      .filter(Boolean)
      .join(" ");
    const question = {
      title: t("grading.review.question"),
      message,
      action: t("grading.review.release"),
    };
    if (!released || (await confirm(question))) release.mutate(released);
  }
  return (
    <Check
      label={t("grading.review.switch")}
      value={book.isReviewReleased}
      disabled={release.isPending}
      onChange={change}
    />
  );
}

/** What a teacher does less often than marking and publishing. `rows` are those on the screen. */
export function ExamTools({ book, rows }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState();
  const close = () => setDialog(undefined);
  const below = book.originalId ? [] : book.rows.filter((row) => row.needsRemedial);
  const related = book.originalId
    ? [{ id: book.originalId, title: t("grading.remedial.original") }]
    : book.remedials;
  return (
    <Column gap="sm">
      <Row wrap>
        <Button {...TOOL} label={t("grading.passMark")} onPress={() => setDialog("passMark")} />
        <Button {...TOOL} label={t("grading.keys.title")} href={`/portal/exams/${book.id}/keys`} />
        <Button
          {...TOOL}
          label={t("grading.log.title")}
          href={`/portal/exams/${book.id}/grade-log`}
        />
        {below.length ? (
          <Button
            {...TOOL}
            label={t("grading.remedial.button", { count: below.length })}
            onPress={() => setDialog("remedial")}
          />
        ) : null}
        {rows.some(({ status }) => status === "published") ? (
          <PublishingButton {...TOOL} step="withdraw" work={{ examId: book.id }} rows={rows} />
        ) : null}
        {related.map(({ id, title }) => (
          <Button key={id} {...TOOL} label={title} href={`/portal/exams/${id}/gradebook`} />
        ))}
      </Row>
      <ReviewSwitch book={book} />
      {dialog === "passMark" ? (
        <FormDialog
          title={t("grading.passMark")}
          initialValues={{ passMark: book.passMark }}
          schema={passMarkInput}
          onSubmit={(body) => setPassMark(book.id, body)}
          onClose={close}
        >
          <NumberField
            name="passMark"
            label={t("grading.passMarkField")}
            hint={t("grading.passMarkHint")}
          />
        </FormDialog>
      ) : null}
      {dialog === "remedial" ? (
        <RemedialDialog book={book} students={below} onClose={close} />
      ) : null}
    </Column>
  );
}
