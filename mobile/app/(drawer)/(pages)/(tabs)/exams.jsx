import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { AssignedExams } from "../../../../components/exams/AssignedExams";
import { Screen } from "../../../../components/kit";
import { useProfile } from "../../../../stores/session";

export default function Exams() {
  const { t } = useTranslation();
  const { role } = useProfile();
  if (role && role !== "student") return <Redirect href="/" />;
  return (
    <Screen isTab title={t("common.tabs.exams")} scrolls={false}>
      <AssignedExams />
    </Screen>
  );
}
