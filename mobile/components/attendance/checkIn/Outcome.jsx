import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { dateOf } from "../../../../rules/schoolTime.js";
import { isWorthRetrying } from "../../../services/attendance/sendSelfie";
import { formatTime, schoolZone } from "../../../services/formats";
import { Button, confirm, Detail, Notice, Row } from "../../kit";
import { DayBadges } from "../DayBadges";
import { leaveFlow, Verdict, Waiting } from "./FlowPage";

function Recorded({ at, record, selfie }) {
  const { t } = useTranslation();
  return (
    <>
      <Verdict
        icon={CircleCheck}
        tone="good"
        title={t("attendance.recorded", { time: formatTime(at) })}
        message={selfie.locationName}
      />
      {record && selfie.direction === "in" ? (
        <Row wrap style={styles.badges}>
          <DayBadges category={record.lateMin ? "late" : "on_time"} record={record} />
        </Row>
      ) : null}
      {record?.status === "flagged"
        ? record.flags.map((flag) => (
            <Notice key={flag} tone="warn" message={t(`attendance.flags.${flag}`)} />
          ))
        : null}
      <Button label={t("attendance.done")} onPress={leaveFlow} />
    </>
  );
}

function Unsent({ error, selfie, onRetry, onStartOver }) {
  const { t } = useTranslation();
  const action = t("attendance.scanAgain");
  const discard = async () =>
    (await confirm({ title: action, message: t("attendance.discardMessage"), action })) &&
    onStartOver();
  return (
    <>
      <Verdict
        icon={CloudOff}
        tone="warn"
        title={t("attendance.notSent")}
        message={t("attendance.photoKept", { time: formatTime(selfie.scannedAt) })}
      />
      <Detail center>{error.message}</Detail>
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button look="outlined" label={action} onPress={discard} />
    </>
  );
}

function Refused({ error, selfie, onStartOver }) {
  const { t } = useTranslation();
  const date = dateOf(Date.parse(selfie.scannedAt), schoolZone());
  return (
    <>
      <Verdict
        icon={CircleAlert}
        tone="bad"
        title={t("attendance.notRecorded")}
        message={error.message}
      />
      <Button label={t("attendance.scanAgain")} onPress={onStartOver} />
      <Button
        look="outlined"
        label={t("attendance.askCorrection")}
        onPress={() => router.replace(`/attendance/requests/new?kind=correction&date=${date}`)}
      />
    </>
  );
}

/** "Recorded" is shown only once the server has said so. */
export function Outcome({ sending: { data, error }, ...step }) {
  const { t } = useTranslation();
  if (data) return <Recorded {...data} {...step} />;
  if (!error) return <Waiting message={t("attendance.sending")} />;
  const Failure = isWorthRetrying(error) ? Unsent : Refused;
  return <Failure error={error} {...step} />;
}

const styles = StyleSheet.create({ badges: { justifyContent: "center" } });
