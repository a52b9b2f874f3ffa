import { useLocalSearchParams } from "expo-router";
import { Analysis } from "../../../../../../components/analysis/Analysis";

export default function ExamAnalysis() {
  const { id } = useLocalSearchParams();
  return <Analysis key={id} examId={id} />;
}
