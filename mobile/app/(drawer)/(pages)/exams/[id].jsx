import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ExamAction, ExamIntro } from "../../../../components/exams/ExamIntro";
import { Loaded, Screen } from "../../../../components/kit";
import { usableData } from "../../../../components/kit/States";
import { useExamsInStep } from "../../../../hooks/useExamsInStep";
import { assignedExam } from "../../../../services/api/attempts";
import { useProfile } from "../../../../stores/session";

function Intro({ id }) {
  const { t } = useTranslation();
  const query = useQuery(assignedExam(id));
  const exam = usableData(query);
  useExamsInStep(exam && [exam], query.refetch);
  return (
    <Screen
      title={exam?.title ?? t("common.examTypes.exam")}
      backTo="/exams"
      footer={exam && <ExamAction exam={exam} />}
    >
      <Loaded query={query}>{() => <ExamIntro exam={exam} />}</Loaded>
    </Screen>
  );
}

export default function AssignedExam() {
  const { id } = useLocalSearchParams();
  const { role } = useProfile();
  if (!role) return null;
  return role === "student" ? <Intro id={id} /> : <Redirect href={`/portal/exams/${id}`} />;
}
