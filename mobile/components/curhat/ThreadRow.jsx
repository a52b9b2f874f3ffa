import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../services/formats";
import { useProfile } from "../../stores/session";
import { Badge, ListRow } from "../kit";

export const studentOf = ({ studentName, className }) =>
  [studentName, className].filter(Boolean).join(" · ");

export const isUnreadFor = (role, thread) =>
  role === "student" ? thread.unreadForStudent : thread.unreadForCounselor;

export function ThreadRow({ thread }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const badges = [
    isUnreadFor(role, thread) && <Badge key="unread" tone="good" label={t("me.unread")} />,
    thread.status === "closed" && (
      <Badge key="closed" tone="quiet" label={t("curhat.statuses.closed")} />
    ),
    thread.sealed && <Badge key="sealed" tone="warn" label={t("curhat.sealed")} />,
  ].filter(Boolean);
  return (
    <ListRow
      href={`/curhat/${thread.id}`}
      heading={thread.topic}
      detail={[role !== "student" && studentOf(thread), formatDateTime(thread.lastMessageAt)]}
      badges={badges.length ? badges : null}
    />
  );
}
