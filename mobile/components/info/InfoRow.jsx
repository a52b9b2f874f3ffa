import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, size, space, textSize } from "../../constants/tokens";
import { formatDateTime, formatDay, formatPeriod, inSchoolTime } from "../../services/formats";
import { Badge, Column, Detail, Heading, ListRow } from "../kit";

/** When an agenda item takes place, or when any other was published. */
export function whenOf({ startsAt, endsAt, publishedAt }) {
  if (!startsAt) return formatDay(publishedAt);
  return endsAt ? formatPeriod(startsAt, endsAt) : formatDateTime(startsAt);
}

const CalendarLeaf = ({ instant }) => (
  <Column aria-hidden gap="none" style={styles.leaf}>
    <Heading tone="light" style={styles.day}>
      {inSchoolTime(instant).format("D")}
    </Heading>
    <Detail tone="light">{inSchoolTime(instant).format("MMM")}</Detail>
  </Column>
);

export function InfoRow({ item, href = `/info/${item.id}` }) {
  const { t } = useTranslation();
  return (
    <ListRow
      href={href}
      heading={item.title}
      detail={[whenOf(item), item.summary]}
      leading={item.startsAt ? <CalendarLeaf instant={item.startsAt} /> : null}
      badges={item.unread ? <Badge tone="good" label={t("me.unread")} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  leaf: {
    minWidth: size.header,
    padding: space.xs,
    alignItems: "center",
    backgroundColor: color.navy,
  },
  day: { fontSize: textSize.xxl },
});
