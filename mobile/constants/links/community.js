import Flag from "lucide-react-native/icons/flag";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Newspaper from "lucide-react-native/icons/newspaper";

export default [
  { order: 40, href: "/curhat", label: "curhat.title", icon: HeartHandshake, roles: ["student"] },
  { order: 41, href: "/curhat", label: "curhat.inbox", icon: HeartHandshake, roles: ["counselor"] },
  { order: 85, href: "/admin/info", label: "info.manage", icon: Newspaper, roles: ["admin"] },
  {
    order: 86,
    href: "/admin/moderation",
    label: "timeline.moderation.title",
    icon: Flag,
    roles: ["admin"],
  },
];
