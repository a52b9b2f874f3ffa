import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ProctorsPanel } from "../../../../../../components/examPeople/ProctorsPanel";
import { StudentPanels } from "../../../../../../components/examPeople/StudentPanels";
import { Heading, Loaded, Screen } from "../../../../../../components/kit";
import { examById } from "../../../../../../services/api/exams";

export default function ExamPeople() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examById(id));
  return (
    <Screen title={t("examPeople.title")} backTo={`/portal/exams/${id}`}>
      <Loaded query={query}>
        {(exam) => (
          <>
            <Heading>{exam.title}</Heading>
            <ProctorsPanel exam={exam} />
            {exam.duty === "author" && <StudentPanels exam={exam} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
