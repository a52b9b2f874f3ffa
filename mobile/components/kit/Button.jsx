import { Children } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { color, outlined, radius, size, space, textSize } from "../../constants/tokens";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Heading } from "./Typography";

const LOOKS = {
  filled: { ground: color.navy, edge: color.navy, text: color.cream },
  outlined: { edge: color.navy, text: color.navy },
  danger: { edge: color.red, text: color.red },
  light: { ground: color.cream, edge: color.cream, text: color.navy },
  lightOutlined: { edge: color.cream, text: color.cream },
};

export function Button({
  label,
  icon: Icon,
  look = "filled",
  small,
  busy,
  disabled,
  style,
  ...tap
}) {
  const { ground, edge, text } = LOOKS[look];
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: ground, borderColor: edge },
        style,
      ]}
      {...tap}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        Icon && <Icon color={text} size={textSize.lg} aria-hidden />
      )}
      <Heading center style={[{ color: text }, small && styles.smallLabel]}>
        {label}
      </Heading>
    </Tap>
  );
}

/** `label` is read aloud in place of the icon. */
export const IconButton = ({ label, icon: Icon, tint = color.navy, style, ...tap }) => (
  <Tap aria-label={label} style={[styles.iconButton, style]} {...tap}>
    <Icon color={tint} size={size.icon} aria-hidden />
  </Tap>
);

/** Buttons side by side, which wrap when their labels need the room. */
export const ButtonRow = ({ children }) => (
  <Row wrap>
    {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
  </Row>
);

const styles = StyleSheet.create({
  button: {
    ...outlined,
    minHeight: size.control,
    borderRadius: radius.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
  },
  small: { minHeight: size.target, paddingHorizontal: space.sm + space.xs },
  smallLabel: { fontSize: textSize.md },
  iconButton: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  share: { flexGrow: 1, maxWidth: "100%" },
});
