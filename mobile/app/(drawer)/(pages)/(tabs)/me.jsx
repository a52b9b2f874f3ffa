import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LanguageChoice } from "../../../../components/accounts/LanguageChoice";
import { Button, Dialog, Hub, Panel, Screen } from "../../../../components/kit";
import { NoticeToggles } from "../../../../components/me/NoticeToggles";
import { OwnProfile } from "../../../../components/me/OwnProfile";
import { PasscodeForm } from "../../../../components/me/PasscodeForm";
import { signOut } from "../../../../services/api/auth";
import { useProfile } from "../../../../stores/session";

export default function Me() {
  const { t } = useTranslation();
  const { role, canAudit } = useProfile();
  const [isChangingPasscode, setChangingPasscode] = useState(false);
  const closeDialog = () => setChangingPasscode(false);
  return (
    <Screen isTab title={t("common.tabs.me")}>
      <OwnProfile />
      <Panel title={t("me.notices")}>
        <NoticeToggles />
      </Panel>
      <Panel title={t("accounts.language")}>
        <LanguageChoice />
      </Panel>
      <Hub
        links={[
          { href: "/passkeys", label: t("me.passkeys"), icon: KeyRound },
          role === "admin" &&
            canAudit && {
              href: "/curhat/audit",
              label: t("curhat.audit.title"),
              icon: ShieldCheck,
            },
        ]}
      />
      <Button
        look="outlined"
        icon={LockKeyhole}
        label={t("me.changePasscode")}
        onPress={() => setChangingPasscode(true)}
      />
      <Button icon={LogOut} label={t("accounts.signOut")} onPress={signOut} />
      {isChangingPasscode ? (
        <Dialog title={t("me.changePasscode")} onClose={closeDialog}>
          <PasscodeForm onChanged={closeDialog} />
          <Button look="outlined" label={t("common.cancel")} onPress={closeDialog} />
        </Dialog>
      ) : null}
    </Screen>
  );
}
