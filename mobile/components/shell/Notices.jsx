import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Toast } from "toastify-react-native";
import { NOTICE_KINDS } from "../../constants/notices";
import { useLatest } from "../../hooks/useLatest";
import { tell } from "../../services/feedback";
import { PushGateway } from "../../services/pushGateway";
import { refreshReads } from "../../services/queryCache";
import { isNoticeMuted } from "../../stores/mutedNotices";
import { useProfile, useSession } from "../../stores/session";

/** Shows notices as toasts. During an exam they wait, and none can lead away from it. */
export function Notices() {
  const { t } = useTranslation();
  const { id: profileId } = useProfile();
  const deviceId = useSession((session) => session.deviceId);
  const path = usePathname();
  const isInExam = path.startsWith("/attempts/");
  const waiting = useRef(new Map());

  const open = useLatest((href) => isInExam || router.navigate(href));

  const hear = useLatest((notice) => {
    const { kind, title, href } = notice;
    if (!NOTICE_KINDS[kind]) return;
    if (isInExam) return void waiting.current.set(kind, notice);
    refreshReads(...NOTICE_KINDS[kind].outdates);
    if (href === path || isNoticeMuted(profileId, kind)) return;
    tell([t(`me.notice.${kind}`), title].filter(Boolean).join(": "), () => open(href));
  });

  useEffect(() => PushGateway.register(deviceId), [deviceId]);
  useEffect(() => PushGateway.onNotification(hear), [hear]);
  useEffect(() => {
    if (isInExam) return void Toast.hide();
    waiting.current.forEach((notice) => hear(notice));
    waiting.current.clear();
  }, [isInExam, hear]);

  return null;
}
