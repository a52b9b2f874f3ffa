import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isMoved } from "../../../rules/lessons.js";
import { color, outlined, size, space } from "../../constants/tokens";
import { useProfile } from "../../stores/session";
import { Badge, Column, Detail, Heading, Row, Tap } from "../kit";
import { lessonName, rollCallHref, shortDay, timesOf } from "./wording";

function badgesOf(lesson, t) {
  const { cancelled, movedAway, holiday, substituteName, rollCalled } = lesson;
  const at = (date, time) => ({ when: `${shortDay(date)} ${time}` });
  if (cancelled) return [["bad", t("teaching.cancelled")]];
  if (movedAway) return [["warn", t("teaching.movedTo", at(lesson.date, lesson.start))]];
  return [
    holiday && ["bad", t("teaching.holiday", { name: holiday })],
    isMoved(lesson) && [
      "warn",
      t("teaching.movedFrom", at(lesson.plannedDate, lesson.plannedStart)),
    ],
    substituteName && ["warn", t("teaching.substituteIs", { name: substituteName })],
    rollCalled && ["good", t("teaching.rollCalled")],
  ].filter(Boolean);
}

/**
 * One lesson, which opens its roll call for whoever may call it. `clock` is the school's `today` and
 * `time`. `dated` adds its day, `action` is a button, and `narrow` suits a week's column.
 */
export function LessonRow({ lesson, clock, dated, action, narrow, isHomeroom }) {
  const { t } = useTranslation();
  const { id, role } = useProfile();
  const isStudent = role === "student";
  const { movedAway, plannedDate, plannedStart, plannedEnd } = lesson;
  const shown = movedAway ? { date: plannedDate, start: plannedStart, end: plannedEnd } : lesson;
  const isOff = lesson.cancelled || movedAway;
  const isUnderWay =
    shown.date === clock.today && shown.start <= clock.time && clock.time < shown.end;
  const mayCall =
    isHomeroom || role === "admin" || [lesson.teacherId, lesson.substituteId].includes(id);
  const opens = mayCall && !isOff && lesson.date <= clock.today;
  const badges = badgesOf({ ...lesson, rollCalled: lesson.rollCalled && !isStudent }, t);
  if (isUnderWay && !isOff && !lesson.holiday) badges.unshift(["info", t("teaching.now")]);
  else if (
    opens &&
    !lesson.rollCalled &&
    !lesson.holiday &&
    `${lesson.date} ${lesson.start}` <= `${clock.today} ${clock.time}`
  )
    badges.push(["quiet", t("teaching.uncalled")]);
  const Main = opens ? Tap : Column;
  return (
    <Row top gap="none" style={[styles.frame, narrow && styles.stacked, isOff && styles.off]}>
      <Main
        style={[styles.main, !narrow && styles.beside]}
        {...(opens && { href: rollCallHref(lesson) })}
      >
        <Detail bold tone="info">
          {dated ? `${shortDay(shown.date)}, ${timesOf(shown)}` : timesOf(shown)}
        </Detail>
        <Heading style={isOff && styles.struck}>
          {isStudent ? lesson.subjectName : lessonName(lesson)}
        </Heading>
        {lesson.teacherId === id ? null : <Detail>{lesson.teacherName}</Detail>}
        {badges.length ? (
          <Row wrap gap="xs">
            {badges.map(([tone, label]) => (
              <Badge key={label} tone={tone} label={label} />
            ))}
          </Row>
        ) : null}
        {lesson.note ? <Detail>“{lesson.note}”</Detail> : null}
      </Main>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { ...outlined, backgroundColor: color.paper },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  off: { borderStyle: "dashed", backgroundColor: color.cream },
  main: { minHeight: size.control, padding: space.sm, gap: space.xs / 2 },
  beside: { flex: 1, paddingHorizontal: space.sm + space.xs },
  struck: { textDecorationLine: "line-through" },
});
