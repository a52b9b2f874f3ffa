import { StyleSheet, Text } from "react-native";
import { color, font, textSize, tone as tones } from "../../constants/tokens";

/** `tone` is a key of the tone tokens, or "light" on navy. */
function Styled({ base, tone, bold, center, style, ...text }) {
  const tinted = tone && { color: tone === "light" ? color.cream : tones[tone].text };
  return (
    <Text
      {...text}
      style={[styles.shrinks, base, tinted, bold && styles.bold, center && styles.center, style]}
    />
  );
}

export const Title = (props) => (
  <Styled base={styles.title} role="heading" aria-level={1} {...props} />
);
/** A number as large as a title, such as a score. */
export const Figure = (props) => <Styled base={styles.title} {...props} />;
export const Heading = (props) => <Styled base={styles.heading} {...props} />;
export const Body = (props) => <Styled base={styles.body} {...props} />;
export const Detail = (props) => <Styled base={styles.detail} {...props} />;

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  title: {
    fontFamily: font.display,
    fontSize: textSize.xl,
    color: color.navy,
    textTransform: "uppercase",
  },
  heading: { fontFamily: font.display, fontSize: textSize.lg, color: color.navy },
  body: {
    fontFamily: font.body,
    fontSize: textSize.md,
    lineHeight: textSize.md * 1.45,
    color: color.ink,
  },
  detail: {
    fontFamily: font.body,
    fontSize: textSize.sm,
    lineHeight: textSize.sm * 1.4,
    color: color.muted,
  },
  bold: { fontFamily: font.bold },
  center: { textAlign: "center" },
});
