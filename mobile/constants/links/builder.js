import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import { TEACHING_ROLES } from "../../../rules/roles.js";

export default [
  {
    order: 10,
    href: "/portal/exams",
    label: "builder.listTitle",
    icon: ClipboardPen,
    roles: TEACHING_ROLES,
  },
  {
    order: 75,
    href: "/portal/exams",
    label: "builder.listTitle",
    icon: ClipboardPen,
    roles: ["admin"],
  },
];
