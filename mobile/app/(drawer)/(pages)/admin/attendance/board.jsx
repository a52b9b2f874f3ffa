import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BOARD_STATES } from "../../../../../../rules/attendance/kinds.js";
import { DayRow } from "../../../../../components/attendance/DayRow";
import { Badge, Chips, Detail, Row, RowList, Screen } from "../../../../../components/kit";
import { useLiveAttendance } from "../../../../../hooks/useLiveAttendance";
import { todaysBoard } from "../../../../../services/api/attendanceAdmin";
import { formatDay } from "../../../../../services/formats";

export default function Board() {
  const { t } = useTranslation();
  const [shown, setShown] = useState("all");
  const query = useQuery(todaysBoard());
  const isLive = useLiveAttendance(["board"], { everyone: true });
  const { date, people = [] } = query.data ?? {};
  const peopleWho = (state) => people.filter((person) => state === "all" || person.state === state);
  const options = ["all", ...BOARD_STATES].map((value) => ({
    value,
    label: `${t(`attendanceAdmin.states.${value}`)} ${peopleWho(value).length}`,
  }));
  return (
    <Screen title={t("attendanceAdmin.board.title")} backTo="/admin/attendance" scrolls={false}>
      <RowList
        query={query}
        items={peopleWho(shown)}
        header={
          date && (
            <>
              <Row between wrap>
                <Detail bold>{formatDay(date)}</Detail>
                <Badge
                  tone={isLive ? "good" : "warn"}
                  label={t(isLive ? "attendanceAdmin.live" : "attendanceAdmin.polling")}
                />
              </Row>
              <Chips
                label={t("attendanceAdmin.board.title")}
                options={options}
                value={shown}
                onChange={setShown}
              />
            </>
          )
        }
        renderRow={(person) => (
          <DayRow
            heading={person.name}
            day={person}
            href={`/attendance/history?profileId=${person.id}`}
          />
        )}
        empty={t("attendanceAdmin.nobody")}
      />
    </Screen>
  );
}
