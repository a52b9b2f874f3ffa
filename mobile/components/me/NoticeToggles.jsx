import { useTranslation } from "react-i18next";
import { NOTICE_KINDS } from "../../constants/notices";
import { setNoticeMuted, useMutedNotices } from "../../stores/mutedNotices";
import { useProfile } from "../../stores/session";
import { Check } from "../form";
import { Column, Detail } from "../kit";

export function NoticeToggles() {
  const { t } = useTranslation();
  const { id, role } = useProfile();
  const muted = useMutedNotices((byAccount) => byAccount[id]);
  const kinds = Object.keys(NOTICE_KINDS).filter((kind) => NOTICE_KINDS[kind].roles.includes(role));
  return (
    <Column gap="none">
      {kinds.map((kind) => (
        <Check
          key={kind}
          label={t(`me.toggles.${kind}`)}
          value={!muted?.[kind]}
          onChange={(isOn) => setNoticeMuted(id, kind, !isOn)}
        />
      ))}
      <Detail>{t("me.noticesHint")}</Detail>
    </Column>
  );
}
