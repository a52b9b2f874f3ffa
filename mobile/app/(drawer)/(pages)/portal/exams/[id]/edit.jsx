import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExamBuilder } from "../../../../../../components/builder/ExamBuilder";
import { Screen } from "../../../../../../components/kit";
import { Unloaded } from "../../../../../../components/kit/States";
import { examById } from "../../../../../../services/api/exams";

/** "new" shares this route, because a script that two routes use is loaded by every student too. */
export default function EditExam() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery({ ...examById(id), enabled: id !== "new" });
  // Editing starts from a fresh copy, and a later failed read must not close the form.
  const [isReady, setReady] = useState(id === "new");
  if (!isReady && query.isFetchedAfterMount && query.data?.questions) setReady(true);
  if (isReady) return <ExamBuilder exam={query.data} />;
  return (
    <Screen title={t("builder.editExam")} backTo="/portal/exams">
      <Unloaded query={query} />
    </Screen>
  );
}
