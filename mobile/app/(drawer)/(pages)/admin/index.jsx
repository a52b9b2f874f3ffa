import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { BackupNotice } from "../../../../components/admin/BackupNotice";
import { ConsoleLinks } from "../../../../components/admin/ConsoleLinks";
import { Loaded, Screen } from "../../../../components/kit";
import { backupStatus } from "../../../../services/api/admin";

export default function AdminConsole() {
  const { t } = useTranslation();
  return (
    <Screen title={t("admin.title")}>
      <Loaded query={useQuery(backupStatus())}>
        {(status) => (
          <>
            <BackupNotice links status={status} />
            <ConsoleLinks />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
