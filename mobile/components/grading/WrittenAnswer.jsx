import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, size, space, tone as tones } from "../../constants/tokens";
import { RichText } from "../questions/RichText";
import { Body, Column, Detail } from "../kit";

/** A labelled block of writing. Only a teacher's words are `isRich`: a student's stay as typed. */
export function WrittenAnswer({ label, text, tone, isRich, grow }) {
  const { t } = useTranslation();
  const words = isRich ? <RichText text={text} /> : <Body selectable>{text}</Body>;
  return (
    <Column
      gap="xs"
      grow={grow}
      style={[styles.box, tone && { backgroundColor: tones[tone].ground }]}
    >
      <Detail bold tone={tone ?? "info"}>
        {label}
      </Detail>
      {text ? words : <Body tone="quiet">{t("grading.blank")}</Body>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.sm + space.xs,
    backgroundColor: color.paper,
    borderWidth: size.line,
    borderColor: color.rule,
  },
});
