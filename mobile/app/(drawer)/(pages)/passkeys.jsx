import { useTranslation } from "react-i18next";
import { PasskeyForm } from "../../../components/accounts/PasskeyForm";
import { PasskeyList } from "../../../components/accounts/PasskeyList";
import { Body, Screen } from "../../../components/kit";

export default function Passkeys() {
  const { t } = useTranslation();
  return (
    <Screen title={t("me.passkeys")} backTo="/me">
      <Body>{t("accounts.passkeys.about")}</Body>
      <PasskeyList />
      <PasskeyForm />
    </Screen>
  );
}
