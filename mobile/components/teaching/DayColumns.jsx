import CalendarCog from "lucide-react-native/icons/calendar-cog";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { agendaFor } from "../../../rules/lessons.js";
import { weekdayOf } from "../../../rules/schoolTime.js";
import { color, size, space } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { inSchoolTime } from "../../services/formats";
import { useProfile } from "../../stores/session";
import { Button, Column, Detail, Heading, Row } from "../kit";
import { LessonChangeDialog } from "./LessonChangeDialog";
import { LessonRow } from "./LessonRow";
import { lessonName, lessonTime } from "./wording";

const SUNDAY = 7;

/** The lessons of some dates: side by side on a laptop, and one day under another on a phone. */
export function DayColumns({ dates, lessons, clock, isHomeroom }) {
  const { t } = useTranslation();
  const { id, role } = useProfile();
  const [changing, setChanging] = useState(null);
  const isGrid = useWide() && dates.length > 1;
  const Days = isGrid ? Row : Column;
  const days = dates
    .map((date) => ({ date, agenda: agendaFor(lessons, date) }))
    .filter(
      ({ date, agenda }) => agenda.length || dates.length === 1 || weekdayOf(date) !== SUNDAY,
    );

  const changeButton = (lesson) =>
    !lesson.rollCalled && (role === "admin" || lesson.teacherId === id) ? (
      <Button
        small
        look="outlined"
        icon={CalendarCog}
        label={t("teaching.changeShort")}
        aria-label={t("teaching.changeNamed", {
          lesson: `${lessonName(lesson)}, ${lessonTime(lesson)}`,
        })}
        onPress={() => setChanging(lesson)}
        style={styles.change}
      />
    ) : null;

  return (
    <>
      {" "}
      <Days style={isGrid && styles.grid} gap={isGrid ? "sm" : "md"}>
        {days.map(({ date, agenda }) => (
          <Column key={date} gap="sm" grow={isGrid}>
            <Heading
              role="heading"
              aria-level={2}
              tone={date === clock.today ? "light" : "info"}
              style={[styles.band, date === clock.today && styles.today]}
            >
              {inSchoolTime(date).format(isGrid ? "ddd D MMM" : "dddd, D MMM")}
            </Heading>
            {agenda.map((lesson) => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                clock={clock}
                narrow={isGrid}
                isHomeroom={isHomeroom}
                action={changeButton(lesson)}
              />
            ))}
            {agenda.length ? null : <Detail>{t("teaching.noLessons")}</Detail>}
          </Column>
        ))}
      </Days>
      {changing ? <LessonChangeDialog lesson={changing} onClose={() => setChanging(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  band: { padding: space.sm, backgroundColor: color.navyTint },
  today: { backgroundColor: color.navy },
  change: { margin: space.xs, borderWidth: size.line },
});
