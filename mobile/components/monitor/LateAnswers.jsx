import { useState } from "react";
import { useTranslation } from "react-i18next";
import { acceptLateAnswers } from "../../services/api/proctoring";
import { formatTime } from "../../services/formats";
import { Check } from "../form";
import { Button, Column, Detail, Panel } from "../kit";
import { joined } from "./wording";

const keyOf = ({ questionId, deviceId }) => `${questionId}:${deviceId}`;

// Nothing says whether another device's answer is newer than the one that it would replace.
const isSafe = ({ reason, replacesAnswer }) => reason !== "other_device" || !replacesAnswer;

export function LateAnswers({ attempt, answers, rescue }) {
  const { t } = useTranslation();
  const [ticks, setTicks] = useState({});
  const isTicked = (answer) => ticks[keyOf(answer)] ?? isSafe(answer);
  const chosen = answers.filter(isTicked);
  const shown = (text) => text ?? t("monitor.late.blank");
  return (
    <Panel title={t("monitor.late.title")}>
      <Detail>{t("monitor.late.hint")}</Detail>
      <Button
        small
        label={t("monitor.late.accept", { count: chosen.length })}
        disabled={rescue.isBusy || !chosen.length}
        onPress={() =>
          rescue.run("late", (reason) => acceptLateAnswers(attempt.id, { answers: chosen, reason }))
        }
      />
      {answers.map((answer) => (
        <Column key={keyOf(answer)} gap="none">
          <Check
            label={t("monitor.late.question", { number: answer.number })}
            value={isTicked(answer)}
            onChange={(isOn) => setTicks({ ...ticks, [keyOf(answer)]: isOn })}
          />
          <Detail>
            {joined(
              t(`monitor.late.reasons.${answer.reason}`, { time: formatTime(answer.updatedAt) }),
              answer.replacesAnswer && t("monitor.late.replaces"),
            )}
          </Detail>
          {"given" in answer && (
            <Detail tone="info">{`${shown(answer.counted)} → ${shown(answer.given)}`}</Detail>
          )}
        </Column>
      ))}
    </Panel>
  );
}
