import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { signInWithPasskey, supportsPasskeys } from "../../services/api/passkeys";
import { Button } from "../kit";

export function PasskeySignIn() {
  const { t } = useTranslation();
  const entry = useWrite(signInWithPasskey, { refreshes: false });
  if (!supportsPasskeys()) return null;
  return (
    <Button
      look="lightOutlined"
      icon={KeyRound}
      label={t("accounts.passkeys.use")}
      busy={entry.isPending}
      onPress={entry.mutate}
    />
  );
}
