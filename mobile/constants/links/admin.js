import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import School from "lucide-react-native/icons/school";
import Users from "lucide-react-native/icons/users";

const roles = ["admin"];

export default [
  { order: 60, href: "/admin", label: "admin.title", icon: LayoutDashboard, roles },
  { order: 61, href: "/admin/people", label: "people.title", icon: Users, roles },
  { order: 62, href: "/admin/classes", label: "admin.classes.title", icon: School, roles },
];
