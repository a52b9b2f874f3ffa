import { StyleSheet, View } from "react-native";
import { color, outlined, space } from "../../constants/tokens";
import { Column, Detail } from "../kit";

/** `share` runs from 0 to 1. */
export function Progress({ label, share }) {
  const percent = Math.round(share * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Detail bold tone="info">
        {label}
      </Detail>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { ...outlined, height: space.md, backgroundColor: color.paper },
  fill: { height: "100%", backgroundColor: color.sky },
});
