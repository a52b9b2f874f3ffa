import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { normaliseToken, TOKEN_LENGTH } from "../../../rules/examToken.js";
import { color, font, outlined, radius, size, space, textSize } from "../../constants/tokens";
import { Body, Row } from "../kit";

/** One unseen input lies over six boxes, so that deleting, pasting and screen readers work as usual. */
export function TokenBoxes({ label, value, onChange, onSubmit, isInvalid }) {
  const [hasFocus, setFocus] = useState(false);
  const next = hasFocus ? Math.min(value.length, TOKEN_LENGTH - 1) : -1;
  return (
    <View style={styles.frame}>
      <Row aria-hidden>
        {Array.from({ length: TOKEN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === next && styles.next, isInvalid && styles.invalid]}
          >
            <Body style={styles.character}>{value[index]}</Body>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(typed) => onChange(normaliseToken(typed).slice(0, TOKEN_LENGTH))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: TOKEN_LENGTH * (size.header + space.sm), alignSelf: "center" },
  box: {
    ...outlined,
    flex: 1,
    minHeight: size.header,
    borderRadius: radius.md,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: color.paper,
  },
  next: { backgroundColor: color.navyTint, borderBottomWidth: space.xs },
  invalid: { borderColor: color.red },
  character: { fontFamily: font.bold, fontSize: textSize.xl, lineHeight: textSize.xxl },
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0.02,
    color: "transparent",
    fontSize: textSize.md,
  },
});
