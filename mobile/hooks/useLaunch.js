import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { FONT_FILES } from "../constants/fonts";
import { launch } from "../services/launch";

/** True once the first screen can be drawn. A browser does not wait for fonts over weak Wi-Fi. */
export function useLaunch() {
  const [isRestored, setRestored] = useState(false);
  const [hasFonts, fontFault] = useFonts(FONT_FILES);
  useEffect(() => {
    launch().then(() => setRestored(true));
  }, []);
  return isRestored && (hasFonts || Boolean(fontFault) || Platform.OS === "web");
}
