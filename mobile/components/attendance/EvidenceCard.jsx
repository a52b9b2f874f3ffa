import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { decideEvidence } from "../../services/api/attendanceAdmin";
import { formatDateTime } from "../../services/formats";
import { useProfile } from "../../stores/session";
import { Detail, Details, Notice, Panel, Row } from "../kit";
import { ReviewBadge } from "./DayBadges";
import { Decision } from "./Decision";
import { Selfie } from "./Selfie";

/** One check-in or check-out: the selfie beside the reference, why it was flagged, where and when. */
export function EvidenceCard({ evidence, title }) {
  const { t } = useTranslation();
  const { id, direction, flags, review, note } = evidence;
  const isAdmin = useProfile().role === "admin";
  return (
    <Panel title={title} actions={<ReviewBadge review={review} />}>
      {flags.map((flag) => (
        <Notice key={flag} tone="warn" message={t(`attendance.flags.${flag}`)} />
      ))}
      {evidence.selfieKey ? (
        <Row top style={styles.photos}>
          <Selfie selfieKey={evidence.selfieKey} caption={t("attendance.selfie")} />
          <Selfie selfieKey={evidence.referenceKey} caption={t("attendance.reference")} />
        </Row>
      ) : (
        <Detail>{t("attendance.noPhoto")}</Detail>
      )}
      <Details
        rows={[
          [t(`attendance.halves.${direction}`), formatDateTime(evidence.scannedAt)],
          [t("attendance.location"), evidence.locationName],
          [t("attendance.distance"), t("attendance.distanceValue", evidence)],
          note && [t("attendance.adminNote"), note],
        ]}
      />
      {isAdmin ? (
        <Decision
          about={evidence}
          offers={{
            approve: ["flagged", "rejected"].includes(review),
            reject: review !== "rejected",
          }}
          send={(decision) => decideEvidence(id, decision)}
        />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ photos: { justifyContent: "center" } });
