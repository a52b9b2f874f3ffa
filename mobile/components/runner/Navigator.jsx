import Flag from "lucide-react-native/icons/flag";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { isAnswered } from "../../../rules/scoring.js";
import { color, outlined, radius, size, space, textSize } from "../../constants/tokens";
import { Body, Column, Detail, Row, Tap } from "../kit";

const MARKS = ["answered", "unsure", "unanswered"];

const Cell = memo(function Cell({ sitting, questionId, index, onPick }) {
  const { t } = useTranslation();
  const isCurrent = useStore(sitting.store, ({ position }) => position === index);
  const isDone = useStore(sitting.store, ({ answers }) => isAnswered(answers[questionId]));
  const isUnsure = useStore(sitting.store, ({ answers }) => Boolean(answers[questionId]?.unsure));
  const label = [
    t("questions.number", { number: index + 1 }),
    t(isDone ? "runner.answered" : "runner.unanswered"),
    isUnsure && t("runner.unsure"),
  ];
  return (
    <Tap
      aria-label={label.filter(Boolean).join(", ")}
      aria-current={isCurrent}
      onPress={() => onPick(index)}
      style={[
        styles.cell,
        isDone && styles.answered,
        isUnsure && styles.unsure,
        isCurrent && styles.current,
      ]}
    >
      <Body bold tone={isUnsure ? "warn" : isDone ? "light" : "info"}>
        {index + 1}
      </Body>
      {isUnsure ? (
        <Flag size={textSize.xs} color={color.amber} style={styles.flag} aria-hidden />
      ) : null}
    </Tap>
  );
});

export function Navigator({ sitting, questions, onPick }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row wrap role="navigation" aria-label={t("runner.navigator")}>
        {questions.map(({ id }, index) => (
          <Cell key={id} sitting={sitting} questionId={id} index={index} onPick={onPick} />
        ))}
      </Row>
      <Row wrap>
        {MARKS.map((mark) => (
          <Row key={mark} gap="xs">
            <View style={[styles.swatch, styles[mark]]} />
            <Detail>{t(`runner.${mark}`)}</Detail>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...outlined,
    minWidth: size.control,
    minHeight: size.control,
    borderRadius: radius.sm,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: color.paper,
  },
  swatch: { ...outlined, width: space.md, height: space.md },
  unanswered: { backgroundColor: color.paper },
  answered: { backgroundColor: color.navy },
  unsure: { backgroundColor: color.amberTint, borderColor: color.amber },
  current: { borderRadius: radius.round },
  flag: { position: "absolute", top: space.xs, right: space.xs },
});
