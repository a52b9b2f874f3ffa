import { useTranslation } from "react-i18next";
import { useSession } from "../../stores/session";
import { Chips } from "../kit";

// Each language names itself, so it can be found from the other.
const OPTIONS = [
  { value: "id", label: "Indonesia" },
  { value: "en", label: "English" },
];

export function LanguageChoice() {
  const { t } = useTranslation();
  const current = useSession((session) => session.language);
  return (
    <Chips
      label={t("accounts.language")}
      options={OPTIONS}
      value={current}
      onChange={(language) => useSession.setState({ language })}
    />
  );
}
