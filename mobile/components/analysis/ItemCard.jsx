import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { levelOf, WEAK_BELOW } from "../../../rules/analysis/hints.js";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { color, space } from "../../constants/tokens";
import { Badge, Button, Column, Detail, Notice, Panel, Row } from "../kit";
import { RichText } from "../questions/RichText";
import { fixed, hintText, percent } from "./figures";

const HINT_TONES = { key: "bad", tooEasy: "info", idleOptions: "info" };

function OptionBar({ option, letter, isKey, papers }) {
  const { t } = useTranslation();
  const share = percent(option.count / papers);
  return (
    <Column gap="xs">
      <Row top>
        <Detail bold tone={isKey ? "good" : "info"}>
          {letter}
        </Detail>
        <Column grow>
          <RichText text={option.text} />
        </Column>
        {isKey ? <Badge tone="good" label={t("analysis.key")} /> : null}
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, isKey && styles.keyBar, { width: share }]} />
      </View>
      <Detail>
        {t("analysis.chosenBy", {
          number: option.count,
          share,
          upper: percent(option.upper),
          lower: percent(option.lower),
        })}
      </Detail>
    </Column>
  );
}

export function ItemCard({ item, papers, keysHref }) {
  const { t } = useTranslation();
  const { difficulty, discrimination } = item;
  const level = t(`analysis.levels.${levelOf(difficulty)}`);
  return (
    <Panel title={t("analysis.question", { number: item.number })}>
      <RichText text={item.text} />
      <Row wrap gap="xs">
        <Badge label={t("analysis.earned", { level, share: percent(difficulty) })} />
        <Badge
          tone={discrimination < WEAK_BELOW ? "warn" : "good"}
          label={`${t("analysis.discrimination")} ${fixed(discrimination, 2)}`}
        />
        <Badge tone="quiet" label={`${t("analysis.correlation")} ${fixed(item.correlation, 2)}`} />
        {item.blank > 0 && (
          <Badge tone="quiet" label={t("analysis.blank", { number: item.blank })} />
        )}
      </Row>
      {item.hints.map((hint) => (
        <Notice
          key={hint.kind}
          tone={HINT_TONES[hint.kind] ?? "warn"}
          message={hintText(hint)}
          action={
            hint.kind === "key" && (
              <Button small look="danger" label={t("analysis.keys")} href={keysHref} />
            )
          }
        />
      ))}
      {item.options.map((option, index) => (
        <OptionBar
          key={index}
          option={option}
          letter={OPTION_LETTERS[index]}
          isKey={index === item.correctIndex}
          papers={papers}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, backgroundColor: color.rule },
  bar: { height: space.sm, backgroundColor: color.navy },
  keyBar: { backgroundColor: color.green },
});
