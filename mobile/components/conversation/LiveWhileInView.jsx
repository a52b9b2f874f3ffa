import { useIsFocused } from "@react-navigation/native";
import { useLive } from "../../hooks/useLive";

function Live(options) {
  useLive(options);
  return null;
}

/** `useLive` for a page that stays mounted behind others, where it should cost no traffic. */
export const LiveWhileInView = (options) => (useIsFocused() ? <Live {...options} /> : null);
