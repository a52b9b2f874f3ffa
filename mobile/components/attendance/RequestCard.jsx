import { useTranslation } from "react-i18next";
import { mediaUrlOf } from "../../../rules/media.js";
import { withdrawRequest } from "../../services/api/attendance";
import { decideRequest } from "../../services/api/attendanceAdmin";
import { formatDates } from "../../services/attendance/formats";
import { Badge, Button, Details, Panel, Picture } from "../kit";
import { ReviewBadge } from "./DayBadges";
import { Decision } from "./Decision";
import { useConfirmedWrite } from "./useConfirmedWrite";

function WithdrawButton({ id }) {
  const { t } = useTranslation();
  const question = { title: t("attendance.withdrawQuestion"), action: t("attendance.withdraw") };
  return (
    <Button small look="outlined" {...useConfirmedWrite(() => withdrawRequest(id), question)} />
  );
}

/** A request as its owner sees it or, `toDecide`, as an admin does. */
export function RequestCard({ request, toDecide }) {
  const { t } = useTranslation();
  const { id, name, kind, status, checkInTime, checkOutTime, photoKey, note } = request;
  const isPending = status === "pending";
  const kindName = t(`attendance.kinds.${kind}`);
  const mayReject = isPending || (status === "approved" && kind !== "correction");
  return (
    <Panel
      title={toDecide ? name : kindName}
      actions={
        isPending ? (
          <Badge tone="warn" label={t("attendance.pending")} />
        ) : (
          <ReviewBadge review={status} />
        )
      }
    >
      <Details
        rows={[
          toDecide && [t("attendance.kind"), kindName],
          [t("common.date"), formatDates(request)],
          checkInTime && [t("attendance.halves.in"), checkInTime],
          checkOutTime && [t("attendance.halves.out"), checkOutTime],
          [t("common.reason"), request.reason],
          note && [t("attendance.adminNote"), note],
        ]}
      />
      {photoKey ? <Picture url={mediaUrlOf(photoKey)} label={t("attendance.photo")} /> : null}
      {toDecide && mayReject ? (
        <Decision
          about={request}
          offers={{ approve: isPending, reject: true }}
          send={(decision) => decideRequest(id, decision)}
        />
      ) : null}
      {!toDecide && isPending ? <WithdrawButton id={id} /> : null}
    </Panel>
  );
}
