import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Loaded, Screen } from "../../../../../../components/kit";
import { ExamDetails } from "../../../../../../components/portal/ExamDetails";
import { examById } from "../../../../../../services/api/exams";

export default function StaffExam() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examById(id));
  return (
    <Screen title={t("builder.listTitle")} backTo="/portal/exams">
      <Loaded query={query}>{(exam) => <ExamDetails exam={exam} />}</Loaded>
    </Screen>
  );
}
