import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addMonths, datesOfMonth } from "../../../../../rules/attendance/days.js";
import { dateOf } from "../../../../../rules/schoolTime.js";
import { namedOptions, Select } from "../../../../components/form";
import { Button, Heading, Row, RowList, Screen, Stepper } from "../../../../components/kit";
import { CalendarEntry } from "../../../../components/teaching/CalendarEntry";
import { MonthGrid } from "../../../../components/teaching/MonthGrid";
import { allClasses } from "../../../../services/api/school";
import { examCalendar } from "../../../../services/api/teaching";
import { formatDay, inSchoolTime, schoolToday, schoolZone } from "../../../../services/formats";

export default function ExamCalendar() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => schoolToday().slice(0, 7));
  const [classId, setClassId] = useState(null);
  const [day, setDay] = useState(null);
  const classes = useQuery(allClasses());
  const dates = datesOfMonth(month);
  const query = useQuery(
    examCalendar({ from: dates[0], to: dates.at(-1), classId: classId ?? undefined }),
  );
  const exams = query.data?.items ?? [];
  // An exam that stays open for days is marked where it opens and where it is due.
  const examsOn = (date) =>
    exams.filter(
      ({ opensAt, dueDate }) =>
        dueDate === date || dateOf(Date.parse(opensAt), schoolZone()) === date,
    );
  function turn(step) {
    setMonth(addMonths(month, step));
    setDay(null);
  }
  return (
    <Screen full scrolls={false} title={t("teaching.calendar")}>
      <RowList
        query={query}
        items={day ? examsOn(day) : exams}
        renderRow={(exam) => <CalendarEntry exam={exam} />}
        empty={t("teaching.noExams")}
        header={
          <>
            <Select
              label={t("common.class")}
              none={t("teaching.allClasses")}
              options={namedOptions(classes.data)}
              value={classId}
              onChange={setClassId}
            />
            <Stepper label={inSchoolTime(dates[0]).format("MMMM YYYY")} onStep={turn} />
            <MonthGrid dates={dates} examsOn={examsOn} chosen={day} onChoose={setDay} />
            {day ? (
              <Row between wrap>
                <Heading>{formatDay(day)}</Heading>
                <Button
                  small
                  look="outlined"
                  label={t("teaching.wholeMonth")}
                  onPress={() => setDay(null)}
                />
              </Row>
            ) : null}
          </>
        }
      />
    </Screen>
  );
}
