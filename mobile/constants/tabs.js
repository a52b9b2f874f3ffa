import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import House from "lucide-react-native/icons/house";
import Megaphone from "lucide-react-native/icons/megaphone";
import ScanLine from "lucide-react-native/icons/scan-line";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { EMPLOYEE_ROLES, ROLES } from "../../rules/roles.js";

export const TABS = [
  { name: "index", href: "/", label: "common.tabs.home", icon: House, roles: ROLES },
  {
    name: "exams",
    href: "/exams",
    label: "common.tabs.exams",
    icon: ClipboardPen,
    roles: ["student"],
  },
  {
    name: "attendance",
    href: "/attendance",
    label: "common.tabs.attendance",
    icon: ScanLine,
    roles: EMPLOYEE_ROLES,
  },
  { name: "social", href: "/social", label: "common.tabs.social", icon: UsersRound, roles: ROLES },
  { name: "info", href: "/info", label: "common.tabs.info", icon: Megaphone, roles: ROLES },
  { name: "me", href: "/me", label: "common.tabs.me", icon: UserRound, roles: ROLES },
];

export const tabsFor = (role) => TABS.filter((tab) => tab.roles.includes(role));
