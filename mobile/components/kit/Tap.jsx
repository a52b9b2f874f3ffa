import { router } from "expo-router";
import { Pressable } from "react-native";
import { dimmed } from "../../constants/tokens";

const TOGGLES = ["checkbox", "radio", "switch", "tab"];

/** Anything that can be pressed. With `href` it opens that page. */
export function Tap({
  href,
  onPress = () => router.navigate(href),
  disabled,
  role = "button",
  style,
  ...rest
}) {
  // react-native-web gives the space bar to buttons alone.
  function onKeyDown(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={TOGGLES.includes(role) ? onKeyDown : undefined}
      style={({ pressed }) => [style, pressed && dimmed.pressed, disabled && dimmed.disabled]}
      {...rest}
    />
  );
}
