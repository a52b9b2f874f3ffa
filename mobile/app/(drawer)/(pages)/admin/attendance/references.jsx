import { useTranslation } from "react-i18next";
import { Queue } from "../../../../../components/attendance/admin/Queue";
import { ReferenceCard } from "../../../../../components/attendance/admin/ReferenceCard";
import { referencePages } from "../../../../../services/api/attendanceAdmin";

export default function References() {
  const { t } = useTranslation();
  return (
    <Queue
      title={t("attendanceAdmin.references.title")}
      pages={({ onlyWaiting, search }) => referencePages({ unconfirmed: onlyWaiting, search })}
      renderRow={(person) => <ReferenceCard person={person} />}
    />
  );
}
