import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { Body, Tap } from "../kit";

/** The whole row is the checkbox, so that a thumb cannot miss it. The box only draws the state. */
export const Check = ({ label, value, onChange, disabled }) => (
  <Tap
    role="checkbox"
    aria-checked={value}
    aria-label={label}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <View aria-hidden inert style={styles.drawn}>
      <Checkbox value={value} color={color.navy} style={styles.box} />
    </View>
    <Body>{label}</Body>
  </Tap>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm + space.xs,
    minHeight: size.target,
  },
  drawn: { pointerEvents: "none" },
  box: { width: size.icon, height: size.icon },
});
