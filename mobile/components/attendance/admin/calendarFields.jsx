import { useTranslation } from "react-i18next";
import { DateField, TimeField } from "../../form";
import { Row } from "../../kit";

export function DateRangeFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="fromDate" label={t("attendance.firstDay")} />
      <DateField name="toDate" label={t("attendance.lastDay")} />
    </>
  );
}

export function WorkTimeFields() {
  const { t } = useTranslation();
  return (
    <Row top>
      <TimeField grow name="workStart" label={t("attendanceAdmin.workStart")} />
      <TimeField grow name="checkOutEarliest" label={t("attendanceAdmin.checkOutEarliest")} />
    </Row>
  );
}
