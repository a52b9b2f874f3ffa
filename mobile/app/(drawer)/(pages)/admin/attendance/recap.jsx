import { useQuery } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RecapTable } from "../../../../../components/attendance/admin/RecapTable";
import { MonthStepper, thisMonth } from "../../../../../components/attendance/MonthStepper";
import {
  Button,
  ButtonRow,
  Chips,
  Empty,
  Loaded,
  Notice,
  Screen,
} from "../../../../../components/kit";
import { useWrite } from "../../../../../hooks/useWrite";
import { monthRecap, recapSpreadsheet } from "../../../../../services/api/attendanceAdmin";
import { formatMonth } from "../../../../../services/attendance/formats";
import { printRecap } from "../../../../../services/attendance/printedRecap";
import { saveFile } from "../../../../../services/localFiles";

export default function Recap() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(thisMonth());
  const [group, setGroup] = useState("all");
  const filters = { month, group: group === "all" ? undefined : group };
  const query = useQuery(monthRecap(filters));
  const nameOf = (value) => t(`attendanceAdmin.groups.${value}`);
  const download = useWrite(
    async () =>
      saveFile(await recapSpreadsheet(filters), `${t("attendanceAdmin.recapTitle")} ${month}.xlsx`),
    { refreshes: false },
  );
  const print = useWrite(() => printRecap(query.data, `${formatMonth(month)} · ${nameOf(group)}`), {
    refreshes: false,
  });
  const underReview = query.data?.people.reduce((sum, { totals }) => sum + totals.underReview, 0);
  return (
    <Screen
      full
      title={t("attendanceAdmin.recap.title")}
      backTo="/admin/attendance"
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            icon={Download}
            label={t("common.download")}
            busy={download.isPending}
            onPress={download.mutate}
          />
          <Button
            icon={Printer}
            label={t("common.print")}
            disabled={!query.data}
            onPress={print.mutate}
          />
        </ButtonRow>
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      <Chips
        label={t("attendanceAdmin.who")}
        options={["all", "teachers", "staff"].map((value) => ({ value, label: nameOf(value) }))}
        value={group}
        onChange={setGroup}
      />
      {underReview ? (
        <Notice
          tone="warn"
          message={t("attendanceAdmin.stillInReview", { number: underReview })}
          action={
            <Button
              small
              look="outlined"
              label={t("attendanceAdmin.review")}
              href="/admin/attendance/reviews"
            />
          }
        />
      ) : null}
      <Loaded query={query}>
        {({ people }) =>
          people.length ? (
            <RecapTable month={month} people={people} />
          ) : (
            <Empty message={t("attendance.emptyMonth")} />
          )
        }
      </Loaded>
    </Screen>
  );
}
