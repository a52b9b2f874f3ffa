import { useLocalSearchParams } from "expo-router";
import { Monitor } from "../../../../../../components/monitor/Monitor";

export default function ExamMonitor() {
  const { id } = useLocalSearchParams();
  return <Monitor key={id} examId={id} />;
}
