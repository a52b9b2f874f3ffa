import { useTranslation } from "react-i18next";
import { Screen } from "../../../../../components/kit";
import { OwnClassChoice } from "../../../../../components/teaching/OwnClassChoice";
import { RollRecap } from "../../../../../components/teaching/RollRecap";

export default function Recap() {
  const { t } = useTranslation();
  return (
    <Screen full title={t("teaching.recap")}>
      <OwnClassChoice>{(classGroup) => <RollRecap classGroup={classGroup} />}</OwnClassChoice>
    </Screen>
  );
}
