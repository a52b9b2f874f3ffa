import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InfoList } from "../../../../../components/info/InfoList";
import { Button, Screen } from "../../../../../components/kit";

export default function ManageInfo() {
  const { t } = useTranslation();
  const [kind, setKind] = useState("announcement");
  return (
    <Screen
      title={t("info.manage")}
      scrolls={false}
      footer={
        <Button icon={Plus} label={t(`info.add.${kind}`)} href={`/admin/info/new?kind=${kind}`} />
      }
    >
      <InfoList kind={kind} onKindChange={setKind} hrefOf={({ id }) => `/admin/info/${id}`} />
    </Screen>
  );
}
