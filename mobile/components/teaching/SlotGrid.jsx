import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { gridPeriods, SCHOOL_WEEKDAYS, timesOverlap } from "../../../rules/timetable.js";
import { color, size } from "../../constants/tokens";
import { html, printReport, tableOf } from "../../services/reports";
import { Detail, IconButton, Table, Tap } from "../kit";
import { timesOf } from "./wording";

const slotsOf = (slots, owner) =>
  slots.filter(({ classId, teacherId }) => [classId, teacherId].includes(owner.value));

const slotAt = (slots, weekday, period) =>
  slots.find((slot) => slot.weekday === weekday && timesOf(slot) === timesOf(period));

const otherParty = (slot, owner) => (owner.filter.classId ? slot.teacherName : slot.className);

export function printSlots(slots, owner, t) {
  const own = slotsOf(slots, owner);
  const cellOf = (slot) => slot && html`<b>${slot.subjectName}</b><br />${otherParty(slot, owner)}`;
  return printReport({
    title: t("teaching.timetable"),
    subtitle: owner.label,
    landscape: true,
    body: tableOf(
      [t("common.time"), ...SCHOOL_WEEKDAYS.map((day) => t(`teaching.weekdays.${day}`))],
      gridPeriods(own, []).map((period) => [
        timesOf(period),
        ...SCHOOL_WEEKDAYS.map((day) => cellOf(slotAt(own, day, period))),
      ]),
    ),
  });
}

/** One class's or teacher's week. A free cell opens a new slot with its day and times filled in. */
export function SlotGrid({ slots, owner, onOpen }) {
  const { t } = useTranslation();
  const own = slotsOf(slots, owner);

  function cellOf(weekday, period) {
    const slot = slotAt(own, weekday, period);
    const when = `${t(`teaching.weekdays.${weekday}`)} ${timesOf(period)}`;
    if (slot) {
      const name = `${slot.subjectName}, ${otherParty(slot, owner)}`;
      return (
        <Tap aria-label={`${name}, ${when}`} onPress={() => onOpen(slot)} style={styles.cell}>
          <Detail bold tone="info">
            {slot.subjectName}
          </Detail>
          <Detail>{otherParty(slot, owner)}</Detail>
        </Tap>
      );
    }
    if (own.some((other) => other.weekday === weekday && timesOverlap(other, period))) return "";
    return (
      <IconButton
        label={t("teaching.addSlotAt", { when })}
        icon={Plus}
        tint={color.muted}
        onPress={() => onOpen({ ...owner.filter, ...period, weekday })}
        style={styles.cell}
      />
    );
  }

  return (
    <Table
      label={owner.label}
      rows={gridPeriods(own, slots)}
      keyOf={timesOf}
      columns={[
        { title: t("common.time"), width: 104, cell: timesOf },
        ...SCHOOL_WEEKDAYS.map((weekday) => ({
          title: t(`teaching.weekdays.${weekday}`),
          width: 132,
          grow: true,
          cell: (period) => cellOf(weekday, period),
        })),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", flexGrow: 1, minHeight: size.header, justifyContent: "center" },
});
