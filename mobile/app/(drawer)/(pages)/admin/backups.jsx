import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SECOND } from "../../../../../rules/schoolTime.js";
import { BackupNotice } from "../../../../components/admin/BackupNotice";
import { Body, Button, Details, Loaded, Notice, Screen } from "../../../../components/kit";
import { useWrite } from "../../../../hooks/useWrite";
import { backUpNow, backupStatus } from "../../../../services/api/admin";
import { formatDateTime, formatNumber } from "../../../../services/formats";

const megabytesOf = (bytes) => `${formatNumber(Math.ceil(bytes / 1e5) / 10)} MB`;

function Status({ status }) {
  const { t } = useTranslation();
  const { lastSuccess: last, lastFailure, nextAt, folder, keptDays, isRunning } = status;
  const asking = useWrite(backUpNow);
  const row = (name, value) => [t(`admin.backups.${name}`), value];
  return (
    <>
      <BackupNotice status={status} />
      {last?.missingImages ? (
        <Notice tone="warn" message={t("admin.backups.missing", { count: last.missingImages })} />
      ) : null}
      <Details
        rows={[
          lastFailure && row("cause", lastFailure.cause),
          row("last", last && `${formatDateTime(last.at)} · ${megabytesOf(last.bytes)}`),
          row("next", formatDateTime(nextAt)),
          row("kept", t("admin.backups.days", { count: keptDays })),
          row("folder", folder),
        ]}
      />
      <Button
        label={t("admin.backups.now")}
        busy={isRunning || asking.isPending}
        onPress={asking.mutate}
      />
      <Body>{t("admin.backups.about")}</Body>
    </>
  );
}

export default function Backups() {
  const { t } = useTranslation();
  const query = useQuery({
    ...backupStatus(),
    refetchInterval: ({ state }) => Boolean(state.data?.isRunning) && SECOND,
  });
  return (
    <Screen title={t("admin.backups.title")} backTo="/admin">
      <Loaded query={query}>{(status) => <Status status={status} />}</Loaded>
    </Screen>
  );
}
