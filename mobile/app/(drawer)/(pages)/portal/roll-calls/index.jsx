import { useQuery } from "@tanstack/react-query";
import Table2 from "lucide-react-native/icons/table-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { agendaFor } from "../../../../../../rules/lessons.js";
import { addDays } from "../../../../../../rules/schoolTime.js";
import {
  Button,
  Column,
  Empty,
  Heading,
  Loaded,
  Screen,
  Stepper,
} from "../../../../../components/kit";
import { LessonRow } from "../../../../../components/teaching/LessonRow";
import { useLessons } from "../../../../../hooks/useLessons";
import { useSchoolMinute } from "../../../../../hooks/useSchoolMinute";
import { teacherToDo } from "../../../../../services/api/teaching";
import { formatDay } from "../../../../../services/formats";

export default function RollCalls() {
  const { t } = useTranslation();
  const clock = useSchoolMinute();
  const [offset, setOffset] = useState(0);
  const date = addDays(clock.today, offset);
  const query = useLessons(date, date);
  const overdue = useQuery(teacherToDo()).data?.rollCalls.filter((lesson) => lesson.date !== date);
  const rowsOf = (lessons, dated) =>
    lessons.map((lesson) => (
      <LessonRow key={lesson.id} lesson={lesson} clock={clock} dated={dated} />
    ));
  return (
    <Screen
      title={t("teaching.rollCall")}
      footer={
        <Button
          look="outlined"
          icon={Table2}
          label={t("teaching.recap")}
          href="/portal/roll-calls/recap"
        />
      }
    >
      <Stepper
        label={formatDay(date)}
        isLast={offset === 0}
        onStep={(step) => setOffset(offset + step)}
      />
      <Loaded query={query}>
        {({ items }) => (
          <Column gap="sm">
            {items.length ? (
              rowsOf(agendaFor(items, date))
            ) : (
              <Empty message={t("teaching.noLessons")} />
            )}
          </Column>
        )}
      </Loaded>
      {overdue?.length ? (
        <Column gap="sm">
          <Heading role="heading" aria-level={2}>
            {t("teaching.uncalledOtherDays")}
          </Heading>
          {rowsOf(overdue, true)}
        </Column>
      ) : null}
    </Screen>
  );
}
