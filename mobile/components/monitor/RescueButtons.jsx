import { useTranslation } from "react-i18next";
import { REOPEN_MINUTES } from "../../../rules/monitoring.js";
import {
  giveExtraTime,
  moveAttempt,
  reopenAttempt,
  unlockAttempts,
} from "../../services/api/proctoring";
import { Field } from "../form";
import { Button, ButtonRow } from "../kit";
import { EXTRA_MINUTES } from "./ExtraTimeDialog";

export function RescueButtons({ exam, student, standing, rescue, onForceSubmit }) {
  const { t } = useTranslation();
  const { attempt, studentId } = student;

  const offer = (action, look, send) => (
    <Field hint={t(`monitor.${action}.hint`, { minutes: REOPEN_MINUTES })}>
      <Button
        small
        look={look}
        label={t(`monitor.${action}.title`)}
        disabled={rescue.isBusy}
        onPress={() => rescue.run(action, send)}
      />
    </Field>
  );
  const addTime = (minutes) =>
    rescue.run("extraTime", (reason) =>
      giveExtraTime(exam.id, { studentIds: [studentId], minutes, reason }),
    );

  if (standing === "submitted")
    return offer("reopen", "outlined", (reason) => reopenAttempt(attempt.id, { reason }));
  return (
    <>
      {standing === "locked" &&
        offer("unlock", "filled", (reason) =>
          unlockAttempts(exam.id, { attemptIds: [attempt.id], giveTimeBack: true, reason }),
        )}
      {attempt &&
        offer(
          attempt.awaitsDevice ? "moveBack" : "move",
          attempt.triedOtherDevice ? "filled" : "outlined",
          (reason) => moveAttempt(attempt.id, { undo: attempt.awaitsDevice, reason }),
        )}
      <Field label={t("monitor.extraTime.inMinutes")}>
        <ButtonRow>
          {EXTRA_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              small
              look="outlined"
              label={`+${minutes}`}
              aria-label={`+${t("common.minutes", { count: minutes })}`}
              disabled={rescue.isBusy}
              onPress={() => addTime(minutes)}
            />
          ))}
        </ButtonRow>
      </Field>
      {attempt ? (
        <Button small look="danger" label={t("monitor.submit.title")} onPress={onForceSubmit} />
      ) : null}
    </>
  );
}
