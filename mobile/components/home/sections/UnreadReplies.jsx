import { useQuery } from "@tanstack/react-query";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { CURHAT_ROLES } from "../../../../rules/community.js";
import { ROLES } from "../../../../rules/roles.js";
import { curhatStatus } from "../../../services/api/curhat";
import { postsWithUnreadComments } from "../../../services/api/timeline";
import { formatDate } from "../../../services/formats";
import { useProfile } from "../../../stores/session";
import { Hub } from "../../kit";
import { HomeSection } from "../HomeSection";

export const roles = ROLES;
export const order = 45;

/** What came while the app was closed, when no notice could reach it. */
export default function UnreadReplies() {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { data: curhat } = useQuery({ ...curhatStatus(), enabled: CURHAT_ROLES.includes(role) });
  const { data: posts } = useQuery(postsWithUnreadComments());
  const links = (posts?.items ?? []).map(({ id, createdAt }) => ({
    href: `/posts/${id}`,
    label: t("me.notice.comment"),
    detail: t("timeline.onPostOf", { date: formatDate(createdAt) }),
    icon: MessageCircle,
  }));
  if (curhat?.unreadCount) {
    const detail = t("curhat.unreadThreads", { count: curhat.unreadCount });
    links.unshift({
      href: "/curhat",
      label: t("curhat.newMessages"),
      detail,
      icon: HeartHandshake,
    });
  }
  if (!links.length) return null;
  return (
    <HomeSection title={t("me.unread")}>
      <Hub links={links} />
    </HomeSection>
  );
}
