import { useTranslation } from "react-i18next";
import { passcodeChangeInput } from "../../../rules/inputs/passcodeChange.js";
import { changeOwnPasscode } from "../../services/api/me";
import { tellDone } from "../../services/feedback";
import { Form, PasscodeField, SubmitButton } from "../form";

const BLANK = { currentPasscode: "", passcode: "", repeated: "" };

export function PasscodeForm({ onChanged }) {
  const { t } = useTranslation();
  function finish() {
    tellDone(t("me.passcodeChanged"));
    onChanged?.();
  }
  return (
    <Form
      initialValues={BLANK}
      schema={passcodeChangeInput}
      onSubmit={changeOwnPasscode}
      onSaved={finish}
    >
      <PasscodeField
        name="currentPasscode"
        label={t("me.currentPasscode")}
        autoComplete="current-password"
      />
      <PasscodeField
        name="passcode"
        label={t("me.newPasscode")}
        hint={t("accounts.passcodeHint")}
        autoComplete="new-password"
      />
      <PasscodeField
        submits
        name="repeated"
        label={t("me.repeatPasscode")}
        autoComplete="new-password"
      />
      <SubmitButton label={t("me.savePasscode")} />
    </Form>
  );
}
