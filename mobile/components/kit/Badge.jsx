import { StyleSheet, View } from "react-native";
import { radius, size, space, textSize, tone as tones } from "../../constants/tokens";
import { Detail } from "./Typography";

export const Badge = ({ label, tone = "info" }) => (
  <View
    style={[styles.badge, { backgroundColor: tones[tone].ground, borderColor: tones[tone].text }]}
  >
    <Detail bold tone={tone} style={styles.label}>
      {label}
    </Detail>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    borderWidth: size.line,
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    maxWidth: "100%",
  },
  label: { fontSize: textSize.xs },
});
