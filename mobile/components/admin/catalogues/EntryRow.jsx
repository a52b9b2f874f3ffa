import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../../hooks/useWrite";
import { deleteEntry, setArchived } from "../../../services/api/admin";
import { confirm, IconButton, ListRow } from "../../kit";
import { CATALOGUES } from "./kinds";

export function EntryRow({ catalogue, entry, onEdit }) {
  const { t } = useTranslation();
  const { archives, describe } = CATALOGUES[catalogue];
  const { id, name, archivedAt } = entry;
  const write = useWrite((send) => send(), { done: t("common.saved") });

  function action(verb, icon, send, tone) {
    const label = t(`admin.entries.${verb}`, { name });
    async function ask() {
      if (
        await confirm({
          title: label,
          message: t(`admin.entries.${verb}Hint`),
          action: t(`admin.entries.${verb}Action`),
          tone,
        })
      )
        write.mutate(send);
    }
    return <IconButton label={label} icon={icon} disabled={write.isPending} onPress={ask} />;
  }

  const actions = archivedAt ? (
    action("restore", ArchiveRestore, () => setArchived(catalogue, id, false), "info")
  ) : (
    <>
      <IconButton label={t("admin.entries.edit", { name })} icon={Pencil} onPress={onEdit} />
      {archives ? action("archive", Archive, () => setArchived(catalogue, id, true)) : null}
      {action("delete", Trash, () => deleteEntry(catalogue, id), "bad")}
    </>
  );
  return <ListRow heading={name} {...describe(entry, t)} actions={actions} />;
}
