import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCheckInPermissions } from "../../../hooks/useCheckInPermissions";
import { prepareFaceCheck } from "../../../services/attendance/faceCheck";
import { sendSelfie } from "../../../services/attendance/sendSelfie";
import { feelSuccess, feelWarning } from "../../../services/feedback";
import { refreshReads } from "../../../services/queryCache";
import { useProfile } from "../../../stores/session";
import { dropSelfie, keepSelfie, useUnsentSelfie } from "../../../stores/unsentSelfies";
import { Panel } from "../../kit";
import { FaceConsent } from "../FaceConsent";
import { FlowPage, Waiting } from "./FlowPage";
import { Outcome } from "./Outcome";
import { PermissionHelp } from "./PermissionHelp";
import { Scanner } from "./Scanner";
import { SelfieStep } from "./SelfieStep";

/** Permissions, the scan, consent if it was never asked, then the selfie. */
function Capture({ direction, onCaptured }) {
  const { t } = useTranslation();
  const { missing, ask } = useCheckInPermissions();
  const [scan, setScan] = useState();
  useEffect(() => {
    if (missing === null) prepareFaceCheck();
  }, [missing]);

  if (missing === undefined) return <Waiting message={t("attendance.permissions.asking")} />;
  if (missing) return <PermissionHelp missing={missing} onRetry={ask} />;
  if (!scan) return <Scanner direction={direction} onTicket={setScan} />;
  if (!scan.needsConsent)
    return <SelfieStep scan={scan} onPhoto={(uri) => onCaptured({ ...scan, direction, uri })} />;
  return (
    <Panel title={t("attendance.consent.title")}>
      <FaceConsent onAnswered={() => setScan({ ...scan, needsConsent: false })} />
    </Panel>
  );
}

export function CheckInFlow({ direction }) {
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const unsent = useUnsentSelfie();
  const sending = useMutation({
    mutationFn: sendSelfie,
    onSuccess: feelSuccess,
    onError: feelWarning,
    onSettled: () => void refreshReads("/attendance"),
  });
  const { isIdle, mutate } = sending;

  // A selfie is kept first and sent from there, so a fresh one and a left-over one take the same way.
  useEffect(() => {
    if (unsent && isIdle) mutate(unsent);
  }, [unsent, isIdle, mutate]);

  function startOver() {
    dropSelfie(profileId);
    sending.reset();
  }

  const selfie = unsent ?? sending.variables;
  return (
    <FlowPage title={t(`attendance.check.${selfie?.direction ?? direction}`)}>
      {selfie ? (
        <Outcome
          selfie={selfie}
          sending={sending}
          onRetry={() => mutate(selfie)}
          onStartOver={startOver}
        />
      ) : (
        <Capture
          direction={direction}
          onCaptured={(taken) => keepSelfie({ ...taken, profileId })}
        />
      )}
    </FlowPage>
  );
}
