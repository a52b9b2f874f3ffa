import { useTranslation } from "react-i18next";
import { DAY } from "../../../rules/schoolTime.js";
import { formatDate, formatDateTime } from "../../services/formats";
import { serverNow } from "../../services/serverClock";
import { Button, Notice } from "../kit";

const OVERDUE_MS = 2 * DAY;

export function backupState({ lastSuccess, lastFailure }) {
  if (lastFailure) return "failed";
  if (!lastSuccess) return "none";
  return serverNow() - Date.parse(lastSuccess.at) > OVERDUE_MS ? "overdue" : "fresh";
}

const TONES = { failed: "bad", overdue: "warn", none: "info", fresh: "good" };

/** One line on how the backups are doing. With `links`, it leads to their page. */
export function BackupNotice({ status, links }) {
  const { t } = useTranslation();
  const state = backupState(status);
  const at = status.lastFailure?.at ?? status.lastSuccess?.at ?? status.nextAt;
  return (
    <Notice
      tone={TONES[state]}
      message={t(`admin.backups.states.${state}`, {
        at: state === "overdue" ? formatDate(at) : formatDateTime(at),
      })}
      action={
        links ? (
          <Button small look="outlined" label={t("admin.open")} href="/admin/backups" />
        ) : null
      }
    />
  );
}
