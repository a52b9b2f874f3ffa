import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { DayBadges } from "../../../../../components/attendance/DayBadges";
import { DayCard } from "../../../../../components/attendance/DayCard";
import { EvidenceCard } from "../../../../../components/attendance/EvidenceCard";
import { Badge, Button, Loaded, Screen } from "../../../../../components/kit";
import { recordById } from "../../../../../services/api/attendance";
import { useProfile } from "../../../../../stores/session";

export default function Record() {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useQuery(recordById(useLocalSearchParams().id));
  return (
    <Screen title={query.data?.name ?? t("common.tabs.attendance")} backTo="/attendance/history">
      <Loaded query={query}>
        {(record) => (
          <>
            <DayCard date={record.date} record={record}>
              <DayBadges category={record.category} record={record} />
              {record.inCorrected || record.outCorrected ? (
                <Badge label={t("attendance.corrected")} />
              ) : null}
            </DayCard>
            {record.profileId === profile.id ? (
              <Button
                look="outlined"
                label={t("attendance.askCorrection")}
                href={`/attendance/requests/new?kind=correction&date=${record.date}`}
              />
            ) : null}
            {record.evidence.map((evidence) => (
              <EvidenceCard
                key={evidence.id}
                evidence={evidence}
                title={t(`attendance.halves.${evidence.direction}`)}
              />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
