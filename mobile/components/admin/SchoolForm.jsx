import { useTranslation } from "react-i18next";
import { schoolInput } from "../../../rules/inputs/school.js";
import { TIME_ZONE_OPTIONS } from "../../constants/timeZones";
import { saveSchool } from "../../services/api/admin";
import { tellDone } from "../../services/feedback";
import { goBack } from "../../services/navigation";
import { Form, ImageField, SelectField, SubmitButton, TextField } from "../form";
import { Panel } from "../kit";

export function SchoolForm({ school: { name, timeZone, logoUrl } }) {
  const { t } = useTranslation();
  function leave() {
    tellDone(t("common.saved"));
    goBack("/admin");
  }
  return (
    <Panel title={t("admin.school.identity")}>
      <Form
        initialValues={{ name, timeZone, logoUrl }}
        schema={schoolInput}
        onSubmit={saveSchool}
        onSaved={leave}
      >
        <TextField name="name" label={t("accounts.schoolName")} />
        <SelectField
          name="timeZone"
          label={t("accounts.timeZone")}
          hint={t("admin.school.zoneHint")}
          options={TIME_ZONE_OPTIONS}
        />
        <ImageField
          name="logoUrl"
          purpose="logo"
          label={t("admin.school.logo")}
          hint={t("admin.school.logoHint")}
        />
        <SubmitButton />
      </Form>
    </Panel>
  );
}
