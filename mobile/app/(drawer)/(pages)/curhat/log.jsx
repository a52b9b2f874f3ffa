import { useTranslation } from "react-i18next";
import { CurhatGate } from "../../../../components/curhat/CurhatGate";
import { Detail, ListRow, PagedList, Screen } from "../../../../components/kit";
import { accessLogPages } from "../../../../services/api/curhat";
import { formatDate, formatTime } from "../../../../services/formats";

export default function AccessLog() {
  const { t } = useTranslation();
  const renderRow = ({ action, at, actorName, personName, reason }) => (
    <ListRow
      heading={t(`curhat.log.actions.${action.replace(".", "_")}`, { name: personName ?? "–" })}
      detail={[
        t("curhat.log.by", {
          name: actorName ?? t("curhat.log.server"),
          at: `${formatDate(at)}, ${formatTime(at)}`,
        }),
        reason && `${t("common.reason")}: ${reason}`,
      ]}
    />
  );
  return (
    <CurhatGate meantFor={["counselor"]}>
      <Screen title={t("curhat.log.title")} backTo="/curhat" scrolls={false}>
        <PagedList
          pages={accessLogPages}
          header={<Detail>{t("curhat.log.hint")}</Detail>}
          renderRow={renderRow}
          empty={t("curhat.log.empty")}
        />
      </Screen>
    </CurhatGate>
  );
}
