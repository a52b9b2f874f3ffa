import { useIsFocused } from "@react-navigation/native";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useLayoutEffect } from "react";
import { ExamRoom } from "../../../components/runner/ExamRoom";
import { DeadEnd } from "../../../components/shell/DeadEnd";
import { recordCrash } from "../../../services/sitting/guard";
import { useProfile } from "../../../stores/session";

export function ErrorBoundary({ retry }) {
  useLayoutEffect(() => void recordCrash(), []);
  return <DeadEnd message="common.crashed" action="common.retry" onPress={retry} />;
}

export default function Attempt() {
  const { id } = useLocalSearchParams();
  const { role } = useProfile();
  // A link can put another page on top, which is leaving the exam like any other.
  if (!useIsFocused() || !role) return null;
  return role === "student" ? <ExamRoom key={id} attemptId={id} /> : <Redirect href="/" />;
}
