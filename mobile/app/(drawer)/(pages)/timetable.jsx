import { useState } from "react";
import { useTranslation } from "react-i18next";
import { datesBetween } from "../../../../rules/lessons.js";
import { addDays } from "../../../../rules/schoolTime.js";
import { mondayOf } from "../../../../rules/timetable.js";
import { Chips, Column, Loaded, Row, Screen, Stepper } from "../../../components/kit";
import { DayColumns } from "../../../components/teaching/DayColumns";
import { OwnerSelect, useTimetableOwners } from "../../../components/teaching/OwnerSelect";
import { useLessons } from "../../../hooks/useLessons";
import { useSchoolMinute } from "../../../hooks/useSchoolMinute";
import { useWide } from "../../../hooks/useWide";
import { formatDate } from "../../../services/formats";
import { useProfile } from "../../../stores/session";

export default function Timetable() {
  const { t } = useTranslation();
  const { id, role } = useProfile();
  const clock = useSchoolMinute();
  const [view, setView] = useState(useWide() ? "week" : "today");
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [ownerId, setOwnerId] = useState(null);
  const owners = useTimetableOwners(role !== "student");
  const isAdmin = role === "admin";
  const owner = owners.find(({ value }) => value === ownerId) ?? (isAdmin ? owners[0] : undefined);
  // On Sunday, the week that matters is the coming one.
  const monday = addDays(mondayOf(addDays(clock.today, 1)), 7 * weeksAhead);
  const [from, to] = view === "week" ? [monday, addDays(monday, 6)] : [clock.today, clock.today];
  const query = useLessons(from, to, owner?.filter);
  return (
    <Screen full title={t("teaching.timetable")}>
      <Row wrap between>
        <Chips
          label={t("teaching.view")}
          value={view}
          onChange={setView}
          options={[
            { value: "today", label: t("common.today") },
            { value: "week", label: t("teaching.week") },
          ]}
        />
        {role === "student" ? null : (
          <Column grow>
            <OwnerSelect
              owners={owners}
              none={isAdmin ? undefined : t("teaching.mine")}
              value={owner?.value ?? null}
              onChange={setOwnerId}
            />
          </Column>
        )}
      </Row>
      {view === "week" ? (
        <Stepper
          label={`${formatDate(from)} – ${formatDate(addDays(from, 5))}`}
          onStep={(step) => setWeeksAhead(weeksAhead + step)}
        />
      ) : null}
      <Loaded query={query}>
        {({ items }) => (
          <DayColumns
            dates={datesBetween(from, to)}
            lessons={items}
            clock={clock}
            isHomeroom={owner?.homeroomTeacherId === id}
          />
        )}
      </Loaded>
    </Screen>
  );
}
