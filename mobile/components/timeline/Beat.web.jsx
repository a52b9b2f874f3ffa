import { StyleSheet, View } from "react-native";
import { BEAT } from "../../constants/beat";

/** In CSS, so that a browser need not download Reanimated for it. */
export const Beat = ({ count, children }) => (
  <View key={count} style={count > 0 && styles.swelling}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  swelling: {
    animationKeyframes: { "50%": { transform: `scale(${BEAT.scale})` } },
    animationDuration: `${BEAT.ms}ms`,
  },
});
