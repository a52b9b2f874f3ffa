import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ROLL_MARKS } from "../../../rules/lessons.js";
import { color, outlined, radius, size, space, tone as tones } from "../../constants/tokens";
import { Body, Column, Detail, Row, Tap } from "../kit";
import { MARK_TONES } from "./wording";

/** A second tap on a mark makes the student present again. `spelledOut` gives words in place of initials. */
export const RollRow = memo(function RollRow({ student, number, mark, onMark, spelledOut }) {
  const { t } = useTranslation();
  const wordFor = (name) => t(`teaching.headings.${name}`);
  const tone = MARK_TONES[mark ?? "present"];
  return (
    <Row
      gap="xs"
      role="group"
      aria-label={student.name}
      style={[styles.row, mark && { backgroundColor: tones[tone].ground }]}
    >
      <Column grow gap="none">
        <Body>{`${number}. ${student.name}`}</Body>
        {student.earlierMark && !mark ? (
          <Detail tone="warn">
            {t("teaching.earlier", { mark: wordFor(student.earlierMark) })}
          </Detail>
        ) : null}
        {mark && !spelledOut ? (
          <Detail bold tone={tone}>
            {wordFor(mark)}
          </Detail>
        ) : null}
      </Column>
      {ROLL_MARKS.map((name) => (
        <Tap
          key={name}
          role="checkbox"
          aria-checked={name === mark}
          aria-label={`${student.name}: ${wordFor(name)}`}
          onPress={() => onMark(student.id, name === mark ? null : name)}
          style={[
            styles.toggle,
            name === mark && { backgroundColor: tones[tone].text, borderColor: tones[tone].text },
          ]}
        >
          <Detail bold tone={name === mark ? "light" : "info"}>
            {spelledOut ? wordFor(name) : wordFor(name)[0]}
          </Detail>
        </Tap>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { padding: space.xs, borderBottomWidth: size.line, borderColor: color.rule },
  toggle: {
    ...outlined,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: color.paper,
  },
});
