import { Redirect, useLocalSearchParams } from "expo-router";
import { CheckInFlow } from "../../../components/attendance/checkIn/CheckInFlow";
import { useProfile } from "../../../stores/session";

export default function Scan() {
  const { direction } = useLocalSearchParams();
  // A student's location is never read, even by following a link here.
  if (useProfile().role === "student") return <Redirect href="/" />;
  return <CheckInFlow direction={direction === "out" ? "out" : "in"} />;
}
