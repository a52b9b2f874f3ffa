import { useTranslation } from "react-i18next";
import { DemoSignIn } from "../../components/accounts/DemoSignIn";
import { PasskeySignIn } from "../../components/accounts/PasskeySignIn";
import { WelcomePage } from "../../components/accounts/WelcomePage";
import { Form, PasscodeField, SubmitButton, TextField } from "../../components/form";
import { Detail } from "../../components/kit";
import { signIn } from "../../services/api/auth";
import { useSchool } from "../../stores/session";

export default function SignIn() {
  const { t } = useTranslation();
  const school = useSchool();
  const requireAll = (values) =>
    Object.fromEntries(
      Object.keys(values)
        .filter((name) => !values[name].trim())
        .map((name) => [name, t("accounts.required")]),
    );
  return (
    <WelcomePage title={t("accounts.welcome")} subtitle={school.name}>
      <Form initialValues={{ name: "", passcode: "" }} validate={requireAll} onSubmit={signIn}>
        <TextField
          onNavy
          submits
          name="name"
          label={t("accounts.signInName")}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasscodeField
          onNavy
          submits
          name="passcode"
          label={t("accounts.passcode")}
          autoComplete="current-password"
        />
        <SubmitButton look="light" label={t("accounts.signIn")} />
      </Form>
      <PasskeySignIn />
      {school.isDemo ? (
        <DemoSignIn />
      ) : (
        <Detail center tone="light">
          {t("accounts.forgot")}
        </Detail>
      )}
    </WelcomePage>
  );
}
