import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../../../constants/tokens";
import { tellFailure } from "../../../services/feedback";
import { Body, Button, Column, ListRow, Notice } from "../../kit";
import { usePageFrame } from "../../kit/Screen";
import { Progress } from "../Progress";
import { printCards } from "./printCards";

const CardRow = ({ card }) => (
  <ListRow
    heading={card.name}
    detail={[card.className, card.signInName].filter(Boolean).join(" · ")}
    trailing={
      <Body bold selectable style={styles.passcode}>
        {card.passcode}
      </Body>
    }
  />
);

/** `batch` comes from `useLoginCards`. */
export function MadeCards({ batch: { cards, total, isMaking, error, resume } }) {
  const { t } = useTranslation();
  const retry = <Button small look="outlined" label={t("common.retry")} onPress={resume} />;
  return (
    <FlatList
      data={cards}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CardRow card={item} />}
      contentContainerStyle={[usePageFrame(), styles.rows]}
      ListHeaderComponent={
        <Column gap="sm">
          <Notice tone="warn" message={t("people.cards.shownOnce")} />
          <Progress
            label={t("people.cards.progress", { made: cards.length, total })}
            share={cards.length / total}
          />
          {error ? <Notice tone="bad" message={error.message} action={retry} /> : null}
          <Button
            icon={Printer}
            label={t("people.cards.print")}
            disabled={isMaking || !cards.length}
            onPress={() => printCards(cards).catch(tellFailure)}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  passcode: { flexShrink: 0, letterSpacing: 1 },
});
