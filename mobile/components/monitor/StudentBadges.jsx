import { useTranslation } from "react-i18next";
import { EXAM_LIMITS } from "../../../rules/examLimits.js";
import { formatDateTime, formatTime } from "../../services/formats";
import { Badge, Row } from "../kit";

const TONES = {
  locked: "bad",
  offline: "warn",
  online: "good",
  notStarted: "quiet",
  submitted: "info",
};

function standingLabel(t, attempt, standing) {
  if (standing === "offline")
    return t("monitor.lastSeen", { time: formatTime(attempt.lastSeenAt) });
  if (standing === "submitted")
    return t(`monitor.endedBy.${attempt.endedBy}`, { time: formatTime(attempt.submittedAt) });
  return t(`monitor.standings.${standing}`);
}

export function StudentBadges({ student: { attempt, extraMin, makeUp }, standing, style }) {
  const { t } = useTranslation();
  const isWorking = attempt && standing !== "submitted";
  // Reopening on a later day is stored as extra time too, and would read as thousands of minutes.
  const showsExtra =
    standing !== "submitted" && extraMin > 0 && extraMin <= EXAM_LIMITS.durationMin;
  const badges = [
    [true, TONES[standing], () => standingLabel(t, attempt, standing)],
    [attempt?.violations, "bad", () => t("monitor.violations", { count: attempt.violations })],
    [isWorking && attempt.triedOtherDevice, "warn", () => t("monitor.triedOtherDevice")],
    [isWorking && attempt.awaitsDevice, "info", () => t("monitor.awaitsDevice")],
    [attempt?.lateAnswers, "warn", () => t("monitor.late.count", { count: attempt.lateAnswers })],
    [showsExtra, "info", () => `+${t("common.minutes", { count: extraMin })}`],
    [makeUp && !attempt, "info", () => t("monitor.makeUp", { at: formatDateTime(makeUp.opensAt) })],
  ];
  return (
    <Row wrap gap="xs" style={style}>
      {badges.map(
        ([applies, tone, label], index) =>
          Boolean(applies) && <Badge key={index} tone={tone} label={label()} />,
      )}
    </Row>
  );
}
