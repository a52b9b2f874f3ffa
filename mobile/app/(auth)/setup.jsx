import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { firstAdminInput } from "../../../rules/inputs/accounts.js";
import { DEFAULT_TIME_ZONE } from "../../../rules/schoolTime.js";
import { WelcomePage } from "../../components/accounts/WelcomePage";
import { Form, PasscodeField, SelectField, SubmitButton, TextField } from "../../components/form";
import { TIME_ZONE_OPTIONS } from "../../constants/timeZones";
import { signInThrough } from "../../services/api/auth";

const BLANK = { schoolName: "", timeZone: DEFAULT_TIME_ZONE, name: "", email: "", passcode: "" };

export default function Setup() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams();
  return (
    <WelcomePage title={t("accounts.setupTitle")}>
      <Form
        initialValues={BLANK}
        schema={firstAdminInput}
        onSubmit={(body) => signInThrough("setup", { ...body, code })}
      >
        <TextField onNavy name="schoolName" label={t("accounts.schoolName")} />
        <SelectField
          onNavy
          name="timeZone"
          label={t("accounts.timeZone")}
          options={TIME_ZONE_OPTIONS}
        />
        <TextField onNavy name="name" label={t("accounts.adminName")} autoComplete="name" />
        <TextField
          onNavy
          name="email"
          label={t("accounts.email")}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
        />
        <PasscodeField
          onNavy
          submits
          name="passcode"
          label={t("accounts.passcode")}
          hint={t("accounts.passcodeHint")}
          autoComplete="new-password"
        />
        <SubmitButton look="light" label={t("accounts.createAdmin")} />
      </Form>
    </WelcomePage>
  );
}
