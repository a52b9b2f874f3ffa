import { useTranslation } from "react-i18next";
import { Button, ButtonRow, Notice } from "../kit";

/** The foot of a dialog in which `count` questions are chosen, for an exam with `room` for more. */
export function AddFooter({ count, room, busy, onAdd, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      {count > room ? <Notice tone="bad" message={t("questions.noRoom", { room })} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.close")} onPress={onClose} />
        <Button
          label={t("questions.add", { count })}
          disabled={!count || count > room}
          busy={busy}
          onPress={onAdd}
        />
      </ButtonRow>
    </>
  );
}
