import { useTranslation } from "react-i18next";
import { Chips } from "../kit";

const PERIODS = [30, 90, 365];

export const USUAL_PERIOD = PERIODS[1];

export function PeriodChips(chips) {
  const { t } = useTranslation();
  const options = PERIODS.map((days) => ({ value: days, label: t("teaching.lastDays", { days }) }));
  return <Chips label={t("teaching.period")} options={options} {...chips} />;
}
