import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { settingsInput } from "../../../../../../rules/inputs/attendance.js";
import { WorkTimeFields } from "../../../../../components/attendance/admin/calendarFields";
import {
  ChipsField,
  Form,
  NumberField,
  SubmitButton,
  TextField,
} from "../../../../../components/form";
import { Loaded, Panel, Screen } from "../../../../../components/kit";
import {
  attendanceSettings,
  saveAttendanceSettings,
} from "../../../../../services/api/attendanceAdmin";
import { weekdayOptions } from "../../../../../services/attendance/formats";
import { tellDone } from "../../../../../services/feedback";

export default function AttendanceSettings() {
  const { t } = useTranslation();
  return (
    <Screen title={t("attendanceAdmin.settings.title")} backTo="/admin/attendance">
      <Loaded query={useQuery({ ...attendanceSettings(), gcTime: 0 })}>
        {(settings) => (
          <Form
            initialValues={settings}
            schema={settingsInput}
            onSubmit={saveAttendanceSettings}
            onSaved={() => tellDone(t("common.saved"))}
          >
            <Panel title={t("attendanceAdmin.usualHours")}>
              <ChipsField
                name="workdays"
                label={t("attendanceAdmin.workdays")}
                options={weekdayOptions()}
              />
              <WorkTimeFields />
              <NumberField name="lateGraceMin" label={t("attendanceAdmin.grace")} />
            </Panel>
            <Panel title={t("attendanceAdmin.recapAndPhotos")}>
              <TextField
                name="headName"
                label={t("attendanceAdmin.headName")}
                hint={t("attendanceAdmin.headHint")}
                maxLength={120}
              />
              <TextField
                name="headNumber"
                label={t("attendanceAdmin.headNumber")}
                inputMode="numeric"
                maxLength={30}
              />
              <NumberField name="selfieKeepDays" label={t("attendanceAdmin.keepDays")} />
            </Panel>
            <SubmitButton />
          </Form>
        )}
      </Loaded>
    </Screen>
  );
}
