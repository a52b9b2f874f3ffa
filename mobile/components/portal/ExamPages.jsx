import BookCheck from "lucide-react-native/icons/book-check";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import Printer from "lucide-react-native/icons/printer";
import Radio from "lucide-react-native/icons/radio";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Hub } from "../kit";

const isAuthor = (exam) => exam.duty === "author";
const isIssued = (exam) => exam.status !== "draft";
const wasSat = (exam) => isAuthor(exam) && exam.attemptCount > 0;

const PAGES = [
  { name: "monitor", icon: Radio, suits: (exam) => isIssued(exam) && exam.duty !== "admin" },
  { name: "gradebook", icon: BookCheck, suits: (exam) => isAuthor(exam) && isIssued(exam) },
  { name: "keys", icon: KeyRound, suits: wasSat },
  { name: "analysis", icon: ChartColumn, suits: wasSat },
  { name: "people", icon: Users, suits: () => true },
  { name: "copy", icon: Copy, suits: isAuthor },
  { name: "export", icon: Printer, suits: (exam) => isAuthor(exam) && exam.questionCount > 0 },
];

export function ExamPages({ exam }) {
  const { t } = useTranslation();
  const links = PAGES.filter(({ suits }) => suits(exam)).map(({ name, icon }) => ({
    icon,
    href: `/portal/exams/${exam.id}/${name}`,
    label: t(`builder.pages.${name}`),
  }));
  return <Hub links={links} />;
}
