import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { monitorOf } from "../../../services/api/proctoring";
import { Button, Notice } from "../../kit";

/** A score leaves out answers that came too late, so the teacher hears of them before publishing it. */
export function LateAnswersNotice({ examId }) {
  const { t } = useTranslation();
  const { data } = useQuery(monitorOf(examId));
  const count = data?.students.filter(({ attempt }) => attempt?.lateAnswers).length;
  if (!count) return null;
  return (
    <Notice
      tone="warn"
      message={t("grading.lateAnswers", { count })}
      action={
        <Button
          small
          look="outlined"
          label={t("grading.seeLateAnswers")}
          href={`/portal/exams/${examId}/monitor`}
        />
      }
    />
  );
}
