import { useTranslation } from "react-i18next";
import { Badge } from "../kit";

const TONES = {
  locked: "bad",
  missed: "warn",
  in_progress: "info",
  submitted: "good",
  graded: "good",
};

export function ExamStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[state] ?? "quiet"} label={t(`teaching.examStates.${state}`)} />;
}
