import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Badge, Detail, Notice } from "../kit";

const useQueueState = ({ queue, attemptId }) =>
  useStore(
    queue.store,
    useShallow(({ isOffline, isStorageFull }) => ({
      isOffline,
      isStorageFull,
      unsent: queue.itemsOf(attemptId).filter(({ type }) => type === "answer").length,
    })),
  );

/** Says "Saved" only when the server has every answer. */
export function SaveStatus({ sitting }) {
  const { t } = useTranslation();
  const { unsent, isOffline } = useQueueState(sitting);
  if (isOffline) return null;
  return (
    <Detail tone={unsent ? "quiet" : "good"}>{t(unsent ? "runner.saving" : "runner.saved")}</Detail>
  );
}

export function OfflineNotice({ sitting }) {
  const { t } = useTranslation();
  const { unsent, isOffline, isStorageFull } = useQueueState(sitting);
  if (!isOffline) return null;
  const tone = isStorageFull ? "bad" : "warn";
  return (
    <Notice
      tone={tone}
      icon={CloudOff}
      message={t(isStorageFull ? "runner.storageFull" : "runner.offline")}
      action={unsent ? <Badge tone={tone} label={t("runner.unsent", { number: unsent })} /> : null}
    />
  );
}
