import { StyleSheet } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { inSchoolTime, schoolToday } from "../../services/formats";
import { Column, Detail, Row } from "../kit";

/** One line of a timeline. The day is given unless it is today. */
export function Moment({ at, title, detail, tone = "info", action }) {
  const time = inSchoolTime(at);
  const isToday = time.format("YYYY-MM-DD") === schoolToday();
  return (
    <Row style={styles.moment}>
      <Detail style={styles.time}>{time.format(isToday ? "HH:mm:ss" : "D MMM[\n]HH:mm:ss")}</Detail>
      <Column grow gap="none">
        <Detail bold tone={tone}>
          {title}
        </Detail>
        {detail ? <Detail>{detail}</Detail> : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  moment: { paddingVertical: space.sm, borderBottomWidth: size.line, borderColor: color.rule },
  time: { flexShrink: 0 },
});
