import { Arimo_400Regular } from "@expo-google-fonts/arimo/400Regular";
import { Arimo_700Bold } from "@expo-google-fonts/arimo/700Bold";
import { SquadaOne_400Regular } from "@expo-google-fonts/squada-one/400Regular";
import { FontDisplay } from "expo-font";

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

export const FONT_FILES = {
  SquadaOne: swapped(SquadaOne_400Regular),
  Arimo: swapped(Arimo_400Regular),
  ArimoBold: swapped(Arimo_700Bold),
};
