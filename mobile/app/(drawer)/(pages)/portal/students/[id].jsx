import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Loaded, Screen } from "../../../../../components/kit";
import { PeriodChips, USUAL_PERIOD } from "../../../../../components/teaching/PeriodChips";
import { StudentActivity } from "../../../../../components/teaching/StudentActivity";
import { studentActivity } from "../../../../../services/api/teaching";

export default function Student() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const [days, setDays] = useState(USUAL_PERIOD);
  const query = useQuery(studentActivity(id, days));
  return (
    <Screen title={t("teaching.activity")} backTo="/portal/students">
      <PeriodChips value={days} onChange={setDays} />
      <Loaded query={query}>{(student) => <StudentActivity student={student} />}</Loaded>
    </Screen>
  );
}
