import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { Column, Heading, Tap } from "../kit";

/** One part of Home: a navy band that folds its rows away. */
export function HomeSection({ title, children }) {
  const [isOpen, setOpen] = useState(true);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Column gap="sm">
      <Tap aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.band}>
        <Heading tone="light">{title}</Heading>
        <Chevron color={color.cream} size={size.icon} aria-hidden />
      </Tap>
      {isOpen ? children : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.sm + space.xs,
    backgroundColor: color.navy,
  },
});
