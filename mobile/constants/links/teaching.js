import Activity from "lucide-react-native/icons/activity";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import ListChecks from "lucide-react-native/icons/list-checks";
import { TEACHING_ROLES } from "../../../rules/roles.js";

const roles = TEACHING_ROLES;
const timetable = { label: "teaching.timetable", icon: CalendarClock };

export default [
  { order: 30, href: "/timetable", ...timetable, roles: ["student", ...roles] },
  { order: 31, href: "/portal/roll-calls", label: "teaching.rollCall", icon: ListChecks, roles },
  { order: 32, href: "/portal/calendar", label: "teaching.calendar", icon: CalendarRange, roles },
  { order: 33, href: "/portal/students", label: "teaching.activity", icon: Activity, roles },
  { order: 72, href: "/admin/timetable", ...timetable, roles: ["admin"] },
];
