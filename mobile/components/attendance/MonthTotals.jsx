import { useTranslation } from "react-i18next";
import { COUNTED_CATEGORIES } from "../../../rules/attendance/kinds.js";
import { Row } from "../kit";
import { CategoryBadge } from "./DayBadges";

export function MonthTotals({ totals }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {COUNTED_CATEGORIES.filter((category) => totals[category]).map((category) => (
        <CategoryBadge
          key={category}
          category={category}
          label={`${t(`attendance.categories.${category}`)}: ${totals[category]}`}
        />
      ))}
      {totals.lateMin ? (
        <CategoryBadge
          category="late"
          label={`${t("attendance.lateMinutes")}: ${totals.lateMin}`}
        />
      ) : null}
    </Row>
  );
}
