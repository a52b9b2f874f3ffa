import { StyleSheet } from "react-native";
import { size, space } from "../../constants/tokens";
import { Body, Tap } from "../kit";

/** An icon and a number that can be pressed. `label` is read aloud in their place. */
export const Counter = ({ label, count, children, ...tap }) => (
  <Tap aria-label={label} style={styles.counter} {...tap}>
    {children}
    <Body bold tone="info">
      {count}
    </Body>
  </Tap>
);

const styles = StyleSheet.create({
  counter: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.target,
    paddingRight: space.md,
  },
});
