import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import PenLine from "lucide-react-native/icons/pen-line";
import Radio from "lucide-react-native/icons/radio";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { TEACHING_ROLES } from "../../../../rules/roles.js";
import { SECOND } from "../../../../rules/schoolTime.js";
import { color, size } from "../../../constants/tokens";
import { teacherToDo } from "../../../services/api/teaching";
import { Detail, ListRow, Loaded } from "../../kit";
import { lessonName, lessonTime, rollCallHref } from "../../teaching/wording";
import { HomeSection } from "../HomeSection";

export const roles = TEACHING_ROLES;
export const order = 20;

const NAMES_SHOWN = 5;

const someOf = (names) =>
  names.slice(0, NAMES_SHOWN).join(", ") + (names.length > NAMES_SHOWN ? ", …" : "");

/** The most urgent first: a locked student's clock is running. */
function tasksOf({ locked, running, toMark, toPublish, rollCalls }, t) {
  const about = (exam, page, icon, heading, more) => ({
    href: `/portal/exams/${exam.id}/${page}`,
    detail: [exam.title, more],
    icon,
    heading,
  });
  const [latest] = rollCalls;
  return [
    ...locked.map(({ studentNames: names, ...exam }) => ({
      ...about(
        exam,
        "monitor",
        Lock,
        t("teaching.lockedCount", { count: names.length }),
        someOf(names),
      ),
      tint: color.red,
    })),
    ...running.map((exam) =>
      about(
        exam,
        "monitor",
        Radio,
        t("teaching.examRunning"),
        t("teaching.progress", { replace: exam }),
      ),
    ),
    latest && {
      href: rollCalls.length === 1 ? rollCallHref(latest) : "/portal/roll-calls",
      icon: ListChecks,
      heading: t("teaching.uncalledCount", { count: rollCalls.length }),
      detail: [lessonName(latest), lessonTime(latest)],
    },
    ...toMark.map((exam) =>
      about(exam, "marking", PenLine, t("teaching.toMark", { count: exam.count })),
    ),
    ...toPublish.map((exam) =>
      about(exam, "gradebook", Send, t("teaching.toPublish", { count: exam.count })),
    ),
  ].filter(Boolean);
}

function Tasks({ toDo }) {
  const { t } = useTranslation();
  const tasks = tasksOf(toDo, t);
  if (!tasks.length) return <Detail>{t("teaching.nothingToDo")}</Detail>;
  return tasks.map(({ icon: Icon, tint = color.navy, ...row }) => (
    <ListRow
      key={row.href + row.heading}
      leading={<Icon color={tint} size={size.icon} aria-hidden />}
      {...row}
    />
  ));
}

export default function NeedsYou() {
  const { t } = useTranslation();
  const query = useQuery({
    ...teacherToDo(),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.running.length ? 10 : 60) * SECOND,
  });
  return (
    <HomeSection title={t("teaching.needsYou")}>
      <Loaded query={query} rows={1}>
        {(toDo) => <Tasks toDo={toDo} />}
      </Loaded>
    </HomeSection>
  );
}
