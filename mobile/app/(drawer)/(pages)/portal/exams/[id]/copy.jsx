import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Loaded, Screen } from "../../../../../../components/kit";
import { CopyForm } from "../../../../../../components/teaching/CopyForm";
import { examById } from "../../../../../../services/api/exams";

export default function CopyExam() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examById(id));
  return (
    <Screen title={t("teaching.copyExam")} backTo={`/portal/exams/${id}`}>
      <Loaded query={query}>{(exam) => <CopyForm exam={exam} />}</Loaded>
    </Screen>
  );
}
