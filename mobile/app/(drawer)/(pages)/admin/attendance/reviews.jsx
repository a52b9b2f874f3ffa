import { useTranslation } from "react-i18next";
import { EvidenceCard } from "../../../../../components/attendance/EvidenceCard";
import { PagedList, Screen } from "../../../../../components/kit";
import { useLiveAttendance } from "../../../../../hooks/useLiveAttendance";
import { reviewPages } from "../../../../../services/api/attendanceAdmin";

export default function Reviews() {
  const { t } = useTranslation();
  useLiveAttendance(["reviews"], { everyone: true });
  return (
    <Screen title={t("attendanceAdmin.reviews.title")} backTo="/admin/attendance" scrolls={false}>
      <PagedList
        pages={reviewPages}
        renderRow={(evidence) => <EvidenceCard evidence={evidence} title={evidence.name} />}
        empty={t("attendanceAdmin.nothingWaits")}
      />
    </Screen>
  );
}
