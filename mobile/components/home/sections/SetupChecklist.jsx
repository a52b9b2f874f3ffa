import { useQuery } from "@tanstack/react-query";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../../hooks/useWrite";
import { hideChecklist, setupChecklist } from "../../../services/api/admin";
import { Badge, Button, Hub } from "../../kit";
import { HomeSection } from "../HomeSection";

export const roles = ["admin"];
export const order = 5;

// In the order in which each step builds on the last.
const PAGES = {
  logo: "/admin/school",
  pupils: "/admin/import/people",
  staff: "/admin/import/people?for=staff",
  cards: "/admin/cards",
  subjects: "/admin/subjects",
  semester: "/admin/semesters",
  timetable: "/admin/import/timetable",
  location: "/admin/attendance/locations",
};

export default function SetupChecklist() {
  const { t } = useTranslation();
  const { data: checklist } = useQuery(setupChecklist());
  const hiding = useWrite(() => hideChecklist(true));
  if (!checklist || checklist.isHidden) return null;
  const steps = Object.keys(PAGES);
  const done = steps.filter((step) => checklist.steps[step]);
  if (done.length === steps.length) return null;
  const linkOf = (step) => ({
    href: PAGES[step],
    label: t(`admin.checklist.steps.${step}.title`),
    ...(done.includes(step)
      ? { icon: CircleCheck, badges: <Badge tone="good" label={t("admin.checklist.done")} /> }
      : { icon: Circle, detail: t(`admin.checklist.steps.${step}.hint`) }),
  });
  return (
    <HomeSection title={t("admin.checklist.title", { done: done.length, total: steps.length })}>
      <Hub links={steps.map(linkOf)} />
      <Button
        small
        look="outlined"
        label={t("admin.checklist.hide")}
        busy={hiding.isPending}
        onPress={hiding.mutate}
      />
    </HomeSection>
  );
}
