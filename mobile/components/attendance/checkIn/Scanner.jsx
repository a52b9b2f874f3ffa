import { useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { MAX_ACCURACY_M } from "../../../../rules/attendance/geofence.js";
import { useScanner } from "../../../hooks/useScanner";
import { ownDay } from "../../../services/api/attendance";
import { formatTime, schoolToday } from "../../../services/formats";
import { Button, ButtonRow, Dialog, Notice } from "../../kit";
import { CameraFrame } from "./CameraFrame";
import { leaveFlow, Prompt, Waiting } from "./FlowPage";

const QR_ONLY = { barcodeTypes: ["qr"] };

function RetryNotice({ query, ...notice }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...notice}
      action={<Button small look="outlined" label={t("common.retry")} onPress={query.refetch} />}
    />
  );
}

function PositionLine({ position }) {
  const { t } = useTranslation();
  if (position.isFetching) return <Waiting message={t("attendance.seeking")} />;
  if (position.error)
    return <RetryNotice query={position} tone="bad" message={position.error.message} />;
  const accuracyM = Math.ceil(position.data?.accuracyM);
  if (accuracyM > MAX_ACCURACY_M)
    return (
      <RetryNotice
        query={position}
        tone="warn"
        message={t("attendance.faults.weak_signal", { accuracyM })}
      />
    );
  return (
    <Notice tone="good" icon={MapPin} message={t("attendance.positionFound", { accuracyM })} />
  );
}

/** Spares a walk to the gate. The server still has the last word, at the scan. */
function AlreadyDone({ direction }) {
  const { t } = useTranslation();
  const { date, record } = useQuery(ownDay()).data ?? {};
  const at =
    date === schoolToday() && (direction === "in" ? record?.checkInAt : record?.checkOutAt);
  return at ? (
    <Notice message={t(`attendance.already.${direction}`, { time: formatTime(at) })} />
  ) : null;
}

function Refusal({ error: { message, details, status }, onRetry }) {
  const { t } = useTranslation();
  // A conflict is with the day's record or the clock, which another scan would not change.
  const isFinal = status === 409;
  return (
    <Dialog
      tone={isFinal ? "warn" : "bad"}
      title={message}
      message={details?.fault && t(`attendance.faults.${details.fault}`, details)}
      onClose={leaveFlow}
    >
      <ButtonRow>
        <Button
          look={isFinal ? "filled" : "outlined"}
          label={t("common.close")}
          onPress={leaveFlow}
        />
        {!isFinal && <Button label={t("common.retry")} onPress={onRetry} />}
      </ButtonRow>
    </Dialog>
  );
}

export function Scanner({ direction, onTicket }) {
  const { t } = useTranslation();
  const { position, reader, scan, sawOtherCode, onScanned, scanAgain } = useScanner(
    direction,
    onTicket,
  );
  return (
    <>
      <Prompt>{t("attendance.scanPrompt")}</Prompt>
      {scan.isIdle ? <AlreadyDone direction={direction} /> : null}
      <CameraFrame
        aspectRatio={1}
        facing="back"
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={reader.isSuccess ? onScanned : undefined}
      />
      {reader.isError ? (
        <RetryNotice query={reader} tone="bad" message={t("common.noConnection")} />
      ) : null}
      {sawOtherCode ? <Notice tone="warn" message={t("attendance.otherCode")} /> : null}
      {scan.isPending && !position.isFetching ? (
        <Waiting message={t("attendance.checking")} />
      ) : (
        <PositionLine position={position} />
      )}
      {scan.error ? <Refusal error={scan.error} onRetry={scanAgain} /> : null}
    </>
  );
}
