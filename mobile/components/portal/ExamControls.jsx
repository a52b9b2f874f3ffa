import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { closeExam, deleteExam } from "../../services/api/exams";
import { Button, ButtonRow, confirm } from "../kit";

/** What an author can do to the exam as a whole. */
export function ExamControls({ exam }) {
  const { t } = useTranslation();
  const closing = useWrite(closeExam, { done: t("builder.phases.closed") });
  const deleting = useWrite(deleteExam, { onSuccess: () => router.dismissTo("/portal/exams") });

  const asking = (write, question) => async () =>
    (await confirm(question)) && write.mutate(exam.id);
  const close = asking(closing, {
    title: t("builder.closeNow"),
    message: t("builder.closeWarning"),
    action: t("common.close"),
  });
  const remove = asking(deleting, {
    title: t("builder.deleteExam"),
    message: t("builder.deleteWarning"),
    action: t("common.delete"),
    tone: "bad",
  });

  return (
    <ButtonRow>
      {exam.attemptCount === 0 && (
        <Button
          look="danger"
          label={t("common.delete")}
          busy={deleting.isPending}
          onPress={remove}
        />
      )}
      {exam.status === "published" && (
        <Button
          look="outlined"
          label={t("builder.closeNow")}
          busy={closing.isPending}
          onPress={close}
        />
      )}
      <Button
        label={t(exam.status === "draft" ? "builder.finishDraft" : "common.edit")}
        href={`/portal/exams/${exam.id}/edit`}
      />
    </ButtonRow>
  );
}
