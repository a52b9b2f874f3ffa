import { useTranslation } from "react-i18next";
import { EMPLOYEE_ROLES } from "../../../../rules/roles.js";
import { TodayCard } from "../../attendance/TodayCard";
import { HomeSection } from "../HomeSection";

export const roles = EMPLOYEE_ROLES;
export const order = 10;

export default function AttendanceToday() {
  const { t } = useTranslation();
  return (
    <HomeSection title={t("attendance.homeTitle")}>
      <TodayCard brief />
    </HomeSection>
  );
}
