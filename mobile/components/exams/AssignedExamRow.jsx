import { useTranslation } from "react-i18next";
import { formatNumber, formatPeriod } from "../../services/formats";
import { Badge, ListRow, Figure } from "../kit";

const TONES = {
  upcoming: "info",
  open: "good",
  started: "warn",
  missed: "bad",
  submitted: "quiet",
  graded: "info",
};

export const isSubmitted = ({ state }) => state === "submitted" || state === "graded";

export function AssignedExamRow({ exam }) {
  const { t } = useTranslation();
  const { id, attemptId, gradeScore } = exam;
  const state = exam.state === "open" && attemptId ? "started" : exam.state;
  return (
    <ListRow
      href={isSubmitted(exam) && attemptId ? `/results/${attemptId}` : `/exams/${id}`}
      heading={exam.title}
      detail={[
        `${exam.subjectName} · ${t(`common.examTypes.${exam.type}`)}`,
        formatPeriod(exam.opensAt, exam.closesAt),
      ]}
      badges={<Badge tone={TONES[state]} label={t(`exams.states.${state}`)} />}
      trailing={gradeScore === null ? null : <Figure>{formatNumber(gradeScore)}</Figure>}
    />
  );
}
