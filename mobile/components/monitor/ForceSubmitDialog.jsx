import { useTranslation } from "react-i18next";
import { isOnline } from "../../../rules/monitoring.js";
import { forceSubmit } from "../../services/api/proctoring";
import { formatTime } from "../../services/formats";
import { Notice } from "../kit";
import { ReasonDialog } from "./ReasonDialog";

export function ForceSubmitDialog({ exam, students: [{ name, attempt }], now, onClose }) {
  const { t } = useTranslation();
  const { answered, lastSeenAt } = attempt;
  return (
    <ReasonDialog
      action="submit"
      look="danger"
      exam={exam}
      message={t("monitor.submit.message", { name, answered, total: exam.questionCount })}
      send={(reason) => forceSubmit(exam.id, { attemptIds: [attempt.id], reason })}
      onClose={onClose}
    >
      {isOnline(attempt, now) ? null : (
        <Notice
          tone="warn"
          message={t("monitor.submit.offline", { time: formatTime(lastSeenAt) })}
        />
      )}
    </ReasonDialog>
  );
}
