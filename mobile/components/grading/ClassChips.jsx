import { useTranslation } from "react-i18next";
import { Chips } from "../kit";

/** Narrows `rows` to one of their classes. With a single class there is nothing to choose. */
export function ClassChips({ rows, value, onChange }) {
  const { t } = useTranslation();
  const names = new Map(
    rows.filter((row) => row.classId).map((row) => [row.classId, row.className]),
  );
  if (names.size < 2) return null;
  const options = [...names].map(([classId, label]) => ({ value: classId, label }));
  return (
    <Chips
      label={t("common.class")}
      options={[{ value: undefined, label: t("common.all") }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
