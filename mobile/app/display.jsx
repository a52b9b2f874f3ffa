import { useLocalSearchParams } from "expo-router";
import { GateDisplay } from "../components/attendance/GateDisplay";

export default function Display() {
  return <GateDisplay displayKey={useLocalSearchParams().key} />;
}
