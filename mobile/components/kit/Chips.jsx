import { StyleSheet } from "react-native";
import { color, outlined, radius, size, space } from "../../constants/tokens";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Detail } from "./Typography";

/** Choices that are all in view: `{ value, label }`. With an array as `value`, several can be on. */
export function Chips({ label, options, value, onChange, disabled }) {
  const isMany = Array.isArray(value);
  return (
    <Row wrap role={isMany ? "group" : "radiogroup"} aria-label={label}>
      {options.map((option) => {
        const isOn = isMany ? value.includes(option.value) : value === option.value;
        const toggled = () =>
          isOn ? value.filter((other) => other !== option.value) : [...value, option.value];
        return (
          <Tap
            key={String(option.value)}
            role={isMany ? "checkbox" : "radio"}
            aria-checked={isOn}
            disabled={disabled}
            onPress={() => onChange(isMany ? toggled() : option.value)}
            style={[styles.chip, isOn && styles.on]}
          >
            <Detail bold tone={isOn ? "light" : "info"}>
              {option.label}
            </Detail>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    borderRadius: radius.md,
    paddingHorizontal: space.sm + space.xs,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: color.paper,
  },
  on: { backgroundColor: color.navy },
});
