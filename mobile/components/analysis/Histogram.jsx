import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color, size, space, textSize } from "../../constants/tokens";
import { Column, Detail, Row } from "../kit";

const TALLEST = 120;

export function Histogram({ bands }) {
  const { t } = useTranslation();
  const step = 100 / bands.length;
  const most = Math.max(1, ...bands);
  const spoken = bands.map((count, at) => `${at * step}–${(at + 1) * step}: ${count}`).join(", ");
  return (
    <Column gap="xs" accessible role="img" aria-label={`${t("analysis.distribution")}. ${spoken}`}>
      <Row gap="none" style={styles.bars}>
        {bands.map((count, at) => (
          <View key={at} style={styles.band}>
            <Detail center>{count || ""}</Detail>
            <View style={[styles.bar, { height: (count / most) * TALLEST }]} />
          </View>
        ))}
      </Row>
      <Row gap="none">
        {[0, ...bands].map((_, at) => (
          <Detail key={at} center numberOfLines={1} style={styles.tick}>
            {at * step}
          </Detail>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: {
    // Eleven ticks stand under ten bands, so half a tick is left at each end.
    marginHorizontal: `${50 / 11}%`,
    alignItems: "flex-end",
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
  band: { flex: 1, paddingHorizontal: size.line, gap: space.xs },
  bar: { backgroundColor: color.navy },
  tick: { flex: 1, fontSize: textSize.xs },
});
