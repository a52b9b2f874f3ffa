import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { useProfile } from "../../stores/session";
import { confirm, IconButton } from "../kit";

/** Edit for the author of a post or comment (`noun`), and delete for the author or an admin. */
export function WritingControls({ of: { id, authorId }, noun, onEdit, remove, onRemoved }) {
  const { t } = useTranslation();
  const viewer = useProfile();
  const removing = useWrite(remove, { onSuccess: onRemoved });
  const isOwn = authorId === viewer.id;
  const title = t(`timeline.${noun}.delete`);
  async function ask() {
    const question = {
      title,
      message: t("timeline.deleteWarning"),
      action: t("common.delete"),
      tone: "bad",
    };
    if (await confirm(question)) removing.mutate(id);
  }
  return (
    <>
      {isOwn ? (
        <IconButton label={t(`timeline.${noun}.edit`)} icon={Pencil} onPress={onEdit} />
      ) : null}
      {isOwn || viewer.role === "admin" ? (
        <IconButton label={title} icon={Trash} disabled={removing.isPending} onPress={ask} />
      ) : null}
    </>
  );
}
