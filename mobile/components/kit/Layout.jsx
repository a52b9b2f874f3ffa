import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";

/** `gap` is a key of the space tokens. `grow` takes the room that is left. */
export const Column = ({ gap = "md", grow, style, ...view }) => (
  <View {...view} style={[{ gap: space[gap] }, grow && styles.grow, style]} />
);

export const Row = ({ gap = "sm", wrap, between, top, style, ...view }) => (
  <Column
    {...view}
    gap={gap}
    style={[styles.row, wrap && styles.wrap, between && styles.between, top && styles.top, style]}
  />
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  between: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
