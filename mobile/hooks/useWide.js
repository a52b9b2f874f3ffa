import { useWindowDimensions } from "react-native";
import { width } from "../constants/tokens";

export const useWide = () => useWindowDimensions().width >= width.wide;
