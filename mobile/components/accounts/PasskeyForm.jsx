import { useTranslation } from "react-i18next";
import { passkeyInput } from "../../../rules/inputs/accounts.js";
import { addPasskey, supportsPasskeys } from "../../services/api/passkeys";
import { useProfile } from "../../stores/session";
import { Form, PasscodeField, SubmitButton, TextField } from "../form";
import { Notice, Panel } from "../kit";

export function PasskeyForm() {
  const { t } = useTranslation();
  const { passcodeIssued } = useProfile();
  if (!supportsPasskeys())
    return <Notice tone="warn" message={t("accounts.passkeys.unsupported")} />;
  return (
    <Panel title={t("accounts.passkeys.new")}>
      {passcodeIssued ? <Notice tone="warn" message={t("accounts.passkeys.onIssued")} /> : null}
      <Form
        initialValues={{ name: "", currentPasscode: "" }}
        schema={passkeyInput}
        onSubmit={addPasskey}
        onSaved={(_, { reset }) => reset()}
      >
        <TextField
          name="name"
          label={t("accounts.passkeys.name")}
          hint={t("accounts.passkeys.nameHint")}
        />
        <PasscodeField
          submits
          name="currentPasscode"
          label={t("accounts.passcode")}
          autoComplete="current-password"
        />
        <SubmitButton label={t("accounts.passkeys.add")} />
      </Form>
    </Panel>
  );
}
