import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COUNTED_CATEGORIES } from "../../../../rules/attendance/kinds.js";
import { size } from "../../../constants/tokens";
import { Detail, Table, Tap } from "../../kit";

const NAME_WIDTH = 170;
const TOTAL_WIDTH = 90;

/** Each person's totals. A name opens their month, day by day. */
export function RecapTable({ month, people }) {
  const { t } = useTranslation();
  const nameCell = ({ id, name }) => (
    <Tap
      role="link"
      href={`/attendance/history?profileId=${id}&month=${month}`}
      style={styles.name}
    >
      <Detail bold tone="info">
        {name}
      </Detail>
    </Tap>
  );
  const totalColumn = (total, title) => ({
    title,
    width: TOTAL_WIDTH,
    numeric: true,
    cell: ({ totals }) => totals[total],
  });
  const columns = [
    { title: t("common.name"), width: NAME_WIDTH, grow: true, cell: nameCell },
    ...COUNTED_CATEGORIES.map((category) =>
      totalColumn(category, t(`attendance.categories.${category}`)),
    ),
    totalColumn("lateMin", t("attendance.lateMinutes")),
    totalColumn("noCheckOut", t("attendanceAdmin.noCheckOut")),
  ];
  return <Table label={t("attendanceAdmin.recapTitle")} columns={columns} rows={people} />;
}

const styles = StyleSheet.create({
  name: { minHeight: size.target, justifyContent: "center", alignSelf: "stretch" },
});
