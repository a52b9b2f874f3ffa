import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Flag from "lucide-react-native/icons/flag";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color, outlined, radius, size, space, width } from "../../constants/tokens";
import { Button, IconButton, Row } from "../kit";

/** The runner's pinned buttons. On the last question, the way on is to finish. */
export function StepBar({
  isFirst,
  isLast,
  isUnsure,
  onStep,
  onToggleUnsure,
  onNavigator,
  onFinish,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Row style={styles.buttons}>
        <IconButton
          label={t("common.previous")}
          icon={ChevronLeft}
          disabled={isFirst}
          onPress={() => onStep(-1)}
          style={styles.square}
        />
        {onNavigator ? (
          <IconButton
            label={t("runner.navigator")}
            icon={LayoutGrid}
            onPress={onNavigator}
            style={styles.square}
          />
        ) : null}
        <Button
          small
          look="outlined"
          role="checkbox"
          aria-checked={isUnsure}
          icon={isUnsure ? Flag : undefined}
          label={t("runner.unsure")}
          onPress={onToggleUnsure}
          style={[styles.grows, isUnsure && styles.unsure]}
        />
        {isLast ? (
          <Button small label={t("runner.finish")} onPress={onFinish} style={styles.onward} />
        ) : (
          <IconButton
            label={t("common.next")}
            icon={ChevronRight}
            tint={color.cream}
            onPress={() => onStep(1)}
            style={[styles.square, styles.onward]}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: size.line, borderColor: color.rule },
  buttons: {
    width: "100%",
    maxWidth: width.reading,
    alignSelf: "center",
    alignItems: "stretch",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  square: {
    ...outlined,
    minWidth: size.control,
    minHeight: size.control,
    borderRadius: radius.button,
  },
  grows: { flex: 1, paddingHorizontal: space.xs, gap: space.xs },
  unsure: { backgroundColor: color.amberTint, borderColor: color.amber },
  onward: { backgroundColor: color.navy, minWidth: size.tabBar },
});
