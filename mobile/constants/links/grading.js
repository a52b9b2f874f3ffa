import BookCheck from "lucide-react-native/icons/book-check";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { TEACHING_ROLES } from "../../../rules/roles.js";

export default [
  {
    order: 20,
    href: "/portal/gradebook",
    label: "grading.gradebook",
    icon: BookCheck,
    roles: TEACHING_ROLES,
  },
  { order: 21, href: "/grades", label: "grading.grades", icon: GraduationCap, roles: ["student"] },
];
