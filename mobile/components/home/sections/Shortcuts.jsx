import { useTranslation } from "react-i18next";
import { linksFor } from "../../../constants/menu";
import { useWide } from "../../../hooks/useWide";
import { useProfile } from "../../../stores/session";
import { Button, ButtonRow } from "../../kit";

export const roles = ["student", "staff"];
export const order = 0;

/** The pages that other roles find in the drawer. A wide screen has them in its sidebar. */
export default function Shortcuts() {
  const { t } = useTranslation();
  const links = linksFor(useProfile().role);
  if (useWide() || !links.length) return null;
  return (
    <ButtonRow>
      {links.map(({ href, label, icon }) => (
        <Button key={href} small look="outlined" href={href} icon={icon} label={t(label)} />
      ))}
    </ButtonRow>
  );
}
