import { useTranslation } from "react-i18next";
import { agendaFor, isMoved } from "../../../../rules/lessons.js";
import { TEACHING_ROLES } from "../../../../rules/roles.js";
import { addDays } from "../../../../rules/schoolTime.js";
import { useLessons } from "../../../hooks/useLessons";
import { useSchoolMinute } from "../../../hooks/useSchoolMinute";
import { Body, Detail, Loaded } from "../../kit";
import { LessonRow } from "../../teaching/LessonRow";
import { HomeSection } from "../HomeSection";

export const roles = ["student", ...TEACHING_ROLES];
export const order = 40;

const isChanged = (lesson) =>
  lesson.cancelled || lesson.substituteId || lesson.note || isMoved(lesson);

function Schedule({ lessons, clock }) {
  const { t } = useTranslation();
  const agenda = agendaFor(lessons, clock.today);
  const ahead = lessons.filter(
    (lesson) =>
      isChanged(lesson) && lesson.date > clock.today && lesson.plannedDate !== clock.today,
  );
  return (
    <>
      {agenda.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} clock={clock} />
      ))}
      {agenda.length ? null : <Detail>{t("teaching.noLessonsToday")}</Detail>}
      {ahead.length ? (
        <Body bold tone="info">
          {t("teaching.changesAhead")}
        </Body>
      ) : null}
      {ahead.map((lesson) => (
        <LessonRow dated key={lesson.id} lesson={lesson} clock={clock} />
      ))}
    </>
  );
}

export default function TodaySchedule() {
  const { t } = useTranslation();
  const clock = useSchoolMinute();
  const query = useLessons(clock.today, addDays(clock.today, 7));
  return (
    <HomeSection title={t("teaching.todaySchedule")}>
      <Loaded query={query} rows={1}>
        {({ items }) => <Schedule lessons={items} clock={clock} />}
      </Loaded>
    </HomeSection>
  );
}
