import { useState } from "react";
import { useTranslation } from "react-i18next";
import { minutesLost } from "../../../rules/monitoring.js";
import { unlockAttempts } from "../../services/api/proctoring";
import { Check } from "../form";
import { Column } from "../kit";
import { ReasonDialog } from "./ReasonDialog";
import { attemptIdsOf, joined, namesOf } from "./wording";

export function UnlockDialog({ exam, students, now, onClose }) {
  const { t } = useTranslation();
  const [giveTimeBack, setGiveTimeBack] = useState(true);
  const [skipped, setSkipped] = useState({});
  const chosen = students.filter(({ studentId }) => !skipped[studentId]);
  const lockedAt = students.length === 1 && students[0].attempt.lockedAt;
  const lost = lockedAt && t("common.minutes", { count: minutesLost(Date.parse(lockedAt), now) });
  return (
    <ReasonDialog
      action="unlock"
      exam={exam}
      message={t("monitor.unlock.message", { names: namesOf(students), limit: exam.maxViolations })}
      disabled={!chosen.length}
      send={(reason) =>
        unlockAttempts(exam.id, { attemptIds: attemptIdsOf(chosen), giveTimeBack, reason })
      }
      onClose={onClose}
    >
      {students.length > 1 && (
        <Column gap="none">
          {students.map(({ studentId, name, className }) => (
            <Check
              key={studentId}
              label={joined(name, className)}
              value={!skipped[studentId]}
              onChange={(isOn) => setSkipped({ ...skipped, [studentId]: !isOn })}
            />
          ))}
        </Column>
      )}
      <Check
        label={joined(t("monitor.unlock.giveTimeBack"), lost)}
        value={giveTimeBack}
        onChange={setGiveTimeBack}
      />
    </ReasonDialog>
  );
}
