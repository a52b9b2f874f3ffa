import { useTranslation } from "react-i18next";
import { useProfile } from "../../stores/session";
import { Body, Empty, Panel, Screen } from "../kit";
import { PasscodeForm } from "../me/PasscodeForm";

/** Shows a Curhat page to those it is `meantFor`, once they have a passcode of their own. */
export function CurhatGate({ meantFor, children }) {
  const { t } = useTranslation();
  const { role, canAudit, passcodeIssued } = useProfile();
  const isAllowed = meantFor.includes(role === "admin" && canAudit ? "auditor" : role);
  if (isAllowed && !passcodeIssued) return children;
  return (
    <Screen title={t("curhat.title")}>
      {isAllowed ? (
        <Panel title={t("curhat.choosePasscode")}>
          <Body>{t(role === "student" ? "curhat.whyPasscode" : "curhat.whyPasscodeAdult")}</Body>
          <PasscodeForm />
        </Panel>
      ) : (
        <Empty message={t("common.notFound")} />
      )}
    </Screen>
  );
}
