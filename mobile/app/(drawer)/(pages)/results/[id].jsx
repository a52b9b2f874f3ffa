import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ExamResult } from "../../../../components/exams/ExamResult";
import { Loaded, Screen } from "../../../../components/kit";
import { useLive } from "../../../../hooks/useLive";
import { attemptResult } from "../../../../services/api/attempts";

export default function Result() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(attemptResult(id));
  useLive({
    events: { "attempt.updated": (attempt) => attempt.id === id && query.refetch() },
    refetch: query.refetch,
  });
  const isCurrent = query.isFetchedAfterMount && !query.error;
  return (
    <Screen title={t("exams.result.title")} backTo="/exams">
      <Loaded query={query}>
        {(result) => <ExamResult result={result} isCurrent={isCurrent} />}
      </Loaded>
    </Screen>
  );
}
