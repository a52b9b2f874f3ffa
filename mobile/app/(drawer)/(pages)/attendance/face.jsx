import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FaceConsent } from "../../../../components/attendance/FaceConsent";
import { Selfie } from "../../../../components/attendance/Selfie";
import { Panel, Row, Screen } from "../../../../components/kit";
import { ownFace } from "../../../../services/api/attendance";

export default function FaceData() {
  const { t } = useTranslation();
  const { referenceKey, confirmedAt } = useQuery(ownFace()).data ?? {};
  return (
    <Screen title={t("attendance.faceData")} backTo="/attendance">
      <Panel title={t("attendance.consent.title")}>
        <FaceConsent />
      </Panel>
      {referenceKey ? (
        <Panel title={t("attendance.reference")}>
          <Row>
            <Selfie
              selfieKey={referenceKey}
              caption={t(`attendance.referenceStates.${confirmedAt ? "confirmed" : "unconfirmed"}`)}
            />
          </Row>
        </Panel>
      ) : null}
    </Screen>
  );
}
