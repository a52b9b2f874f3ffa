import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { size, space, textSize, tone as tones } from "../../constants/tokens";
import { Column, Row } from "./Layout";
import { Detail } from "./Typography";

export const TONE_ICONS = {
  info: Info,
  quiet: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
};

/** A message that stays in the page. `action` is a small button beside it. */
export function Notice({ message, tone = "info", icon: Icon = TONE_ICONS[tone], action }) {
  const { text, ground } = tones[tone];
  return (
    <Row
      role={tone === "bad" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: ground, borderColor: text }]}
    >
      <Icon color={text} size={textSize.lg} aria-hidden />
      <Column grow>
        <Detail tone={tone}>{message}</Detail>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { borderWidth: size.line, padding: space.sm } });
