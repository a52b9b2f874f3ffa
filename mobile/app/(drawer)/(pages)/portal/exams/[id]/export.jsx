import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ExportChoices } from "../../../../../../components/export/ExportChoices";
import { Loaded, Screen } from "../../../../../../components/kit";
import { examById } from "../../../../../../services/api/exams";

export default function ExportQuestions() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examById(id));
  return (
    <Screen title={t("questions.exportTitle")} backTo={`/portal/exams/${id}`}>
      <Loaded query={query}>{(exam) => <ExportChoices exam={exam} />}</Loaded>
    </Screen>
  );
}
