import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color, outlined, size, space, textSize } from "../../constants/tokens";
import { formatDay, formatTime } from "../../services/formats";
import { Column, Detail, Heading, Row } from "../kit";

const MARKS = {
  empty: [CircleDashed, color.muted],
  recorded: [CircleCheck, color.green],
  flagged: [Clock, color.amber],
  rejected: [CircleX, color.red],
};

function TimeCell({ label, at, review, style }) {
  const [Mark, tint] = MARKS[review] ?? MARKS[at ? "recorded" : "empty"];
  return (
    <Column grow gap="xs" style={[styles.cell, style]}>
      <Detail bold tone="info">
        {label}
      </Detail>
      <Row wrap style={styles.centred}>
        <Mark color={tint} size={size.icon} aria-hidden />
        <Heading style={styles.time}>{at ? formatTime(at) : "--:--"}</Heading>
      </Row>
    </Column>
  );
}

/** A date band over the in and out cells, with `children` below them. */
export function DayCard({ date, record, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      {date ? (
        <Heading center style={styles.band}>
          {formatDay(date)}
        </Heading>
      ) : null}
      <View style={styles.cells}>
        <TimeCell
          label={t("attendance.halves.in")}
          at={record?.checkInAt}
          review={record?.inReview}
          style={styles.firstCell}
        />
        <TimeCell
          label={t("attendance.halves.out")}
          at={record?.checkOutAt}
          review={record?.outReview}
        />
      </View>
      <Row wrap style={[styles.foot, styles.centred]}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, backgroundColor: color.paper },
  band: {
    padding: space.sm,
    backgroundColor: color.navyTint,
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
  cells: { flexDirection: "row" },
  cell: { alignItems: "center", padding: space.sm },
  firstCell: { borderRightWidth: size.outline, borderColor: color.navy },
  time: { fontSize: textSize.xxl },
  centred: { justifyContent: "center" },
  foot: { padding: space.sm, borderTopWidth: size.outline, borderColor: color.navy },
});
