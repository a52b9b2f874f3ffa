import BookOpen from "lucide-react-native/icons/book-open";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FileUp from "lucide-react-native/icons/file-up";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import ScanFace from "lucide-react-native/icons/scan-face";
import School from "lucide-react-native/icons/school";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { linksFor } from "../../constants/menu";
import { Column, Heading, Hub } from "../kit";

const link = (path, label, icon) => ({ href: `/admin/${path}`, label, icon });

const OWN_GROUPS = {
  people: [
    link("people", "people.title", Users),
    link("import/people", "imports.people.title", FileUp),
    link("cards", "people.cards.title", IdCard),
  ],
  year: [
    link("classes", "admin.classes.title", School),
    link("subjects", "admin.subjects.title", BookOpen),
    link("import/timetable", "imports.timetable.title", FileUp),
    link("semesters", "admin.semesters.title", CalendarRange),
    link("promotion", "admin.promotion.title", GraduationCap),
  ],
  daily: [
    link("attendance/locations", "admin.hub.locations", MapPin),
    link("attendance/reviews", "admin.hub.reviews", ScanFace),
  ],
  records: [
    link("school", "admin.school.title", Settings),
    link("log", "auditLog.title", ScrollText),
    link("backups", "admin.backups.title", DatabaseBackup),
  ],
};

/** The console's own pages, and whatever else the drawer offers an admin. */
function groupsOfLinks() {
  const own = [
    "/admin",
    ...Object.values(OWN_GROUPS)
      .flat()
      .map(({ href }) => href),
  ];
  const others = linksFor("admin").filter(({ href }) => !own.includes(href));
  return Object.entries({ ...OWN_GROUPS, daily: [...others, ...OWN_GROUPS.daily] });
}

export function ConsoleLinks() {
  const { t } = useTranslation();
  return groupsOfLinks().map(([group, links]) => (
    <Column key={group} gap="sm">
      <Heading role="heading" aria-level={2} tone="quiet">
        {t(`admin.hub.${group}`)}
      </Heading>
      <Hub links={links.map((each) => ({ ...each, label: t(each.label) }))} />
    </Column>
  ));
}
