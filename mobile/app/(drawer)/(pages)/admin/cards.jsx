import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ClassChoice, OnePersonChoice } from "../../../../components/admin/cards/CardChoice";
import { MadeCards } from "../../../../components/admin/cards/MadeCards";
import { Screen } from "../../../../components/kit";
import { useLoginCards } from "../../../../hooks/useLoginCards";

export default function LoginCards() {
  const { t } = useTranslation();
  const { person } = useLocalSearchParams();
  const batch = useLoginCards();
  const Choice = person ? OnePersonChoice : ClassChoice;
  return (
    <Screen title={t("people.cards.title")} backTo="/admin" scrolls={!batch.total}>
      {batch.total ? (
        <MadeCards batch={batch} />
      ) : (
        <Choice personId={person} onChosen={batch.start} />
      )}
    </Screen>
  );
}
