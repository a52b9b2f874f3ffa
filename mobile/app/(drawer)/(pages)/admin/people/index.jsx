import { useLocalSearchParams } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { PeopleList } from "../../../../../components/admin/people/PeopleList";
import { Button, ButtonRow, Screen } from "../../../../../components/kit";

export default function People() {
  const { t } = useTranslation();
  const { group } = useLocalSearchParams();
  const footer = (
    <ButtonRow>
      <Button
        look="outlined"
        icon={FileUp}
        label={t("people.import")}
        href="/admin/import/people"
      />
      <Button icon={Plus} label={t("people.add")} href="/admin/people/new/edit" />
    </ButtonRow>
  );
  return (
    <Screen title={t("people.title")} backTo="/admin" scrolls={false} footer={footer}>
      <PeopleList key={group} initialGroup={group} />
    </Screen>
  );
}
