import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DayRow } from "../../../../components/attendance/DayRow";
import { MonthStepper, thisMonth } from "../../../../components/attendance/MonthStepper";
import { MonthTotals } from "../../../../components/attendance/MonthTotals";
import { Button, RowList, Screen } from "../../../../components/kit";
import { monthHistory } from "../../../../services/api/attendance";
import { inSchoolTime, schoolToday } from "../../../../services/formats";
import { useProfile } from "../../../../stores/session";

const isWorthARow = ({ date, category }) =>
  category !== "off" && (category !== "upcoming" || date === schoolToday());

export default function History() {
  const { t } = useTranslation();
  const { profileId, month: linkedMonth } = useLocalSearchParams();
  const { role } = useProfile();
  const [month, setMonth] = useState(linkedMonth ?? thisMonth());
  const query = useQuery(monthHistory({ month, profileId }));
  const correctionFor = ({ date, category }) =>
    !profileId && category === "absent"
      ? `/attendance/requests/new?kind=correction&date=${date}`
      : undefined;
  return (
    <Screen
      title={(profileId && query.data?.name) || t("attendance.history")}
      backTo="/attendance"
      scrolls={false}
      footer={
        role === "admin" &&
        !profileId && (
          <Button look="outlined" label={t("attendance.allStaff")} href="/admin/attendance/recap" />
        )
      }
    >
      <RowList
        query={query}
        items={query.data?.days.filter(isWorthARow).reverse()}
        keyOf={(day) => day.date}
        header={
          <>
            <MonthStepper month={month} onChange={setMonth} />
            {query.data ? <MonthTotals totals={query.data.totals} /> : null}
          </>
        }
        renderRow={(day) => (
          <DayRow
            heading={inSchoolTime(day.date).format("dddd, D MMM")}
            day={day}
            href={correctionFor(day)}
          />
        )}
        empty={t("attendance.emptyMonth")}
      />
    </Screen>
  );
}
