import { useState } from "react";
import { useTranslation } from "react-i18next";
import { standingOf } from "../../../rules/monitoring.js";
import { formatTime } from "../../services/formats";
import { Button, Column, Detail, Dialog, Notice, Row } from "../kit";
import { AttemptHistory } from "./AttemptHistory";
import { ReasonBox } from "./ReasonDialog";
import { RescueButtons } from "./RescueButtons";
import { StudentBadges } from "./StudentBadges";
import { useIntervention } from "./useIntervention";
import { joined } from "./wording";

/** One student's story, and every way to help them, each a single tap from here. */
export function StudentSheet({ exam, students: [student], now, onOpen, onClose }) {
  const { t } = useTranslation();
  const [typedReason, setTypedReason] = useState("");
  const write = useIntervention(exam.id, { onSuccess: () => setTypedReason("") });
  const { attempt } = student;
  const standing = standingOf(attempt, now);
  const isWorking = attempt && standing !== "submitted";

  const rescue = {
    isBusy: write.isPending,
    run: (action, send) =>
      write.mutate(async () => {
        const { changed } = await send(typedReason.trim() || t(`monitor.${action}.reason`));
        return t(changed ? `monitor.${action}.done` : "monitor.nothingToDo");
      }),
  };

  return (
    <Dialog wide title={student.name} onClose={onClose}>
      <Column gap="sm">
        <Row>
          <Column grow>
            <StudentBadges student={student} standing={standing} />
          </Column>
          <Button small look="outlined" label={t("common.close")} onPress={onClose} />
        </Row>
        <Detail>
          {joined(
            student.className,
            student.studentNumber,
            attempt &&
              t("monitor.answered", { answered: attempt.answered, total: exam.questionCount }),
            isWorking && t("monitor.endsAt", { time: formatTime(attempt.deadline) }),
            isWorking &&
              t("monitor.strikes", { strikes: attempt.strikes, limit: exam.maxViolations }),
          )}
        </Detail>
      </Column>
      <ReasonBox
        value={typedReason}
        onChangeText={setTypedReason}
        placeholder={t("monitor.reasonOptional")}
      />
      {write.error ? <Notice tone="bad" message={write.error.message} /> : null}
      {write.data ? <Notice tone="good" message={write.data} /> : null}
      <RescueButtons
        exam={exam}
        student={student}
        standing={standing}
        rescue={rescue}
        onForceSubmit={() => onOpen("submit", [student.studentId])}
      />
      {attempt ? <AttemptHistory attempt={attempt} rescue={rescue} /> : null}
    </Dialog>
  );
}
