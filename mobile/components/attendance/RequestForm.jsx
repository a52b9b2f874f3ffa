import { useTranslation } from "react-i18next";
import { isLeave, REQUEST_KINDS } from "../../../rules/attendance/kinds.js";
import { requestInput } from "../../../rules/inputs/attendance.js";
import { fileRequest } from "../../services/api/attendance";
import { tellDone } from "../../services/feedback";
import { schoolToday } from "../../services/formats";
import { goBack } from "../../services/navigation";
import { useProfile } from "../../stores/session";
import {
  ChipsField,
  DateField,
  Form,
  ImageField,
  SubmitButton,
  TextField,
  TimeField,
} from "../form";
import { Panel } from "../kit";
import { EmployeeField } from "./EmployeeField";

const HALVES = ["in", "out"];

/** Times stay in the form while they are hidden, and only those in view are sent. */
function toBody({ halves, ...values }) {
  const shows = (half) => values.kind !== "correction" || halves.includes(half);
  return {
    ...values,
    checkInTime: shows("in") ? values.checkInTime : null,
    checkOutTime: shows("out") ? values.checkOutTime : null,
  };
}

function WhenFields({ values: { kind, halves, fromDate, toDate }, setValues }) {
  const { t } = useTranslation();
  const moveStart = (date) =>
    setValues((values) => ({
      ...values,
      fromDate: date,
      toDate: toDate === fromDate || toDate < date ? date : toDate,
    }));
  if (isLeave(kind)) {
    return (
      <>
        <DateField name="fromDate" label={t("attendance.firstDay")} onChange={moveStart} />
        <DateField name="toDate" label={t("attendance.lastDay")} />
      </>
    );
  }
  const isCorrection = kind === "correction";
  return (
    <>
      <DateField name="fromDate" label={t("common.date")} onChange={moveStart} />
      {isCorrection ? (
        <ChipsField
          name="halves"
          label={t("attendance.whatToCorrect")}
          options={HALVES.map((value) => ({ value, label: t(`attendance.halves.${value}`) }))}
        />
      ) : null}
      {isCorrection && halves.includes("in") ? (
        <TimeField name="checkInTime" label={t("attendance.checkInTime")} />
      ) : null}
      {!isCorrection || halves.includes("out") || !halves.length ? (
        <TimeField name="checkOutTime" label={t("attendance.checkOutTime")} />
      ) : null}
    </>
  );
}

export function RequestForm({ kind = "izin", date = schoolToday() }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const blank = {
    kind,
    profileId: null,
    fromDate: date,
    toDate: date,
    halves: ["in"],
    checkInTime: "07:00",
    checkOutTime: "11:00",
    reason: "",
    photoUrl: null,
  };
  function onSaved() {
    tellDone(t("attendance.requestSent"));
    goBack("/attendance/requests");
  }
  return (
    <Form
      draftName={`attendanceRequest:${kind}:${date}`}
      initialValues={blank}
      schema={requestInput}
      toBody={toBody}
      onSubmit={fileRequest}
      onSaved={onSaved}
    >
      {(form) => (
        <Panel title={t("attendance.newRequest")}>
          {role === "admin" ? (
            <EmployeeField label={t("attendance.requestFor")} none={t("attendance.myself")} />
          ) : null}
          <ChipsField
            name="kind"
            label={t("attendance.kind")}
            hint={t(`attendance.kindHints.${form.values.kind}`)}
            options={REQUEST_KINDS.map((value) => ({
              value,
              label: t(`attendance.kinds.${value}`),
            }))}
          />
          <WhenFields {...form} />
          <TextField name="reason" label={t("common.reason")} lines={3} maxLength={500} />
          <ImageField
            name="photoUrl"
            purpose="attendanceRequest"
            label={t("attendance.photo")}
            hint={t("attendance.photoHint")}
          />
          <SubmitButton label={t("attendance.send")} />
        </Panel>
      )}
    </Form>
  );
}
