import { useQuery } from "@tanstack/react-query";
import CalendarCog from "lucide-react-native/icons/calendar-cog";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, confirm, Empty, Loaded, Screen } from "../../../../components/kit";
import { OwnerSelect, useTimetableOwners } from "../../../../components/teaching/OwnerSelect";
import { SlotDialog } from "../../../../components/teaching/SlotDialog";
import { printSlots, SlotGrid } from "../../../../components/teaching/SlotGrid";
import { useWrite } from "../../../../hooks/useWrite";
import { allSlots, deleteSlot } from "../../../../services/api/teaching";

const RELATED = [
  { href: "/timetable", label: "teaching.datedChanges", icon: CalendarCog },
  { href: "/portal/roll-calls/recap", label: "teaching.recap", icon: ListChecks },
  { href: "/portal/calendar", label: "teaching.calendar", icon: CalendarRange },
];

export default function TimetableEditor() {
  const { t } = useTranslation();
  const query = useQuery(allSlots());
  const owners = useTimetableOwners();
  const [ownerId, setOwnerId] = useState(null);
  const [opened, setOpened] = useState(null);
  const removal = useWrite(deleteSlot);
  const owner = owners.find(({ value }) => value === ownerId) ?? owners[0];
  const hasGrid = owner && query.data?.length > 0;

  async function askToDelete() {
    setOpened(null);
    const question = { title: t("teaching.deleteSlot"), message: t("teaching.historyStays") };
    if (await confirm({ ...question, action: t("common.delete"), tone: "bad" }))
      removal.mutate(opened.id);
  }

  return (
    <Screen
      full
      title={t("teaching.timetable")}
      actions={[
        hasGrid && {
          label: t("common.print"),
          icon: Printer,
          onPress: () => printSlots(query.data, owner, t),
        },
      ]}
      footer={
        <Button
          icon={Plus}
          label={t("teaching.addSlot")}
          onPress={() => setOpened({ ...owner?.filter })}
        />
      }
    >
      <OwnerSelect owners={owners} value={owner?.value} onChange={setOwnerId} />
      <Loaded query={query}>
        {(slots) =>
          hasGrid ? (
            <SlotGrid slots={slots} owner={owner} onOpen={setOpened} />
          ) : (
            <Empty message={t("teaching.noSlots")} hint={t("teaching.noSlotsHint")} />
          )
        }
      </Loaded>
      <ButtonRow>
        {RELATED.map((link) => (
          <Button key={link.href} small look="outlined" {...link} label={t(link.label)} />
        ))}
      </ButtonRow>
      {opened ? (
        <SlotDialog slot={opened} onClose={() => setOpened(null)} onDelete={askToDelete} />
      ) : null}
    </Screen>
  );
}
