import CalendarCheck from "lucide-react-native/icons/calendar-check";

export default [
  {
    order: 80,
    href: "/admin/attendance",
    label: "attendanceAdmin.title",
    icon: CalendarCheck,
    roles: ["admin"],
  },
];
