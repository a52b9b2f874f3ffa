import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { teaches } from "../../../../../../rules/roles.js";
import { Button, Chips, PagedList, Screen } from "../../../../../components/kit";
import { ExamSummary } from "../../../../../components/portal/ExamSummary";
import { examPages } from "../../../../../services/api/exams";
import { useProfile } from "../../../../../stores/session";

export default function StaffExams() {
  const { t } = useTranslation();
  const { role } = useProfile();
  const [period, setPeriod] = useState("current");
  const periods = ["current", "past"].map((value) => ({
    value,
    label: t(`builder.periods.${value}`),
  }));
  return (
    <Screen
      title={t("builder.listTitle")}
      scrolls={false}
      footer={
        teaches(role) && (
          <Button icon={Plus} label={t("builder.newExam")} href="/portal/exams/new/edit" />
        )
      }
    >
      <PagedList
        searchable
        pages={(search) => examPages({ period, search })}
        header={
          <Chips
            label={t("builder.listTitle")}
            options={periods}
            value={period}
            onChange={setPeriod}
          />
        }
        renderRow={(exam) => <ExamSummary exam={exam} />}
        empty={t("builder.noExams")}
      />
    </Screen>
  );
}
