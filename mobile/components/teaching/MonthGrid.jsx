import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { weekdayOf } from "../../../rules/schoolTime.js";
import { WEEKDAY_NAMES } from "../../../rules/timetable.js";
import { color, outlined, size, space, textSize, tone } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { formatDay, schoolToday } from "../../services/formats";
import { Badge, Column, Detail, Row, Tap } from "../kit";

const TITLES_SHOWN = 2;

function DayCell({ date, exams, isChosen, onPress }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const warns = exams.some(
    (exam) => exam.dueDate === date && exam.overlaps.length + exam.crowded.length > 0,
  );
  const label = [
    formatDay(date),
    t("teaching.examCount", { count: exams.length }),
    warns && t("teaching.hasClash"),
  ];
  const isToday = date === schoolToday();
  return (
    <Tap
      aria-pressed={isChosen}
      onPress={onPress}
      style={[styles.cell, styles.day, warns && styles.warned, isChosen && outlined]}
    >
      <Column gap="xs" role="img" aria-label={label.filter(Boolean).join(", ")}>
        <Row between gap="none">
          <Detail bold={isToday} tone={isToday ? "light" : "info"} style={isToday && styles.today}>
            {Number(date.slice(8))}
          </Detail>
          {warns ? <TriangleAlert color={color.amber} size={textSize.sm} aria-hidden /> : null}
        </Row>
        {isWide &&
          exams.slice(0, TITLES_SHOWN).map(({ id, title }) => (
            <Detail key={id} numberOfLines={1} style={styles.title}>
              {title}
            </Detail>
          ))}
        {exams.length > (isWide ? TITLES_SHOWN : 0) ? (
          <Row>
            <Badge label={isWide ? `+${exams.length - TITLES_SHOWN}` : String(exams.length)} />
          </Row>
        ) : null}
      </Column>
    </Tap>
  );
}

/** A month from Monday to Sunday. `examsOn(date)` gives a day's calendar entries. */
export function MonthGrid({ dates, examsOn, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.month}>
      {Object.keys(WEEKDAY_NAMES).map((weekday) => (
        <Detail
          key={weekday}
          bold
          center
          tone="info"
          numberOfLines={1}
          style={[styles.cell, styles.head]}
        >
          {t(`teaching.weekdays.${weekday}`).slice(0, 3)}
        </Detail>
      ))}
      {Array.from({ length: weekdayOf(dates[0]) - 1 }, (_, place) => (
        <View key={place} style={styles.cell} />
      ))}
      {dates.map((date) => (
        <DayCell
          key={date}
          date={date}
          exams={examsOn(date)}
          isChosen={date === chosen}
          onPress={() => onChoose(date === chosen ? null : date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { ...outlined, flexDirection: "row", flexWrap: "wrap", backgroundColor: color.paper },
  // A hair under a seventh, so that rounding cannot wrap Sunday.
  cell: { width: "14.28%" },
  head: { paddingVertical: space.xs, backgroundColor: color.navyTint },
  day: {
    minHeight: size.header,
    padding: space.xs,
    borderWidth: size.line / 2,
    borderColor: color.rule,
  },
  warned: { backgroundColor: tone.warn.ground },
  today: { backgroundColor: color.navy, paddingHorizontal: space.xs },
  title: { fontSize: textSize.xs, color: color.ink },
});
