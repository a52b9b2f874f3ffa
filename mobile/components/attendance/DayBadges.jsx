import { useTranslation } from "react-i18next";
import { Badge } from "../kit";

const TONES = {
  on_time: "good",
  late: "warn",
  absent: "bad",
  holiday: "quiet",
  off: "quiet",
  upcoming: "quiet",
};
const REVIEW_TONES = { flagged: "warn", approved: "good", rejected: "bad" };

export const CategoryBadge = ({ category, label }) => (
  <Badge tone={TONES[category] ?? "info"} label={label} />
);

export function ReviewBadge({ review }) {
  const { t } = useTranslation();
  return REVIEW_TONES[review] ? (
    <Badge tone={REVIEW_TONES[review]} label={t(`attendance.reviews.${review}`)} />
  ) : null;
}

/** What the day counts as and, apart from that, where its review stands. */
export function DayBadges({ category, holiday, record }) {
  const { t } = useTranslation();
  const labels = { late: t("attendance.lateBy", { count: record?.lateMin }), holiday };
  return (
    <>
      <CategoryBadge
        category={category}
        label={labels[category] ?? t(`attendance.categories.${category}`)}
      />
      <ReviewBadge review={record?.status} />
    </>
  );
}
