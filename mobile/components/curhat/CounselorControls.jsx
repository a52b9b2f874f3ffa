import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { closeThread, unsealThreads } from "../../services/api/curhat";
import { Button, Column, confirm, Notice, Row } from "../kit";

function AskingButton({ label, warning, action, write }) {
  const { mutate, isPending } = useWrite(write);
  const ask = async () => (await confirm({ title: label, message: warning, action })) && mutate();
  return <Button small look="outlined" label={label} busy={isPending} onPress={ask} />;
}

export function CounselorControls({ thread }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {thread.sealed ? <Notice tone="warn" message={t("curhat.sealedForCounselor")} /> : null}
      <Row wrap>
        {thread.sealed ? (
          <AskingButton
            label={t("curhat.confirmIdentity")}
            warning={t("curhat.confirmWarning", { name: thread.studentName })}
            action={t("common.yes")}
            write={() => unsealThreads(thread.id)}
          />
        ) : null}
        {thread.status === "open" ? (
          <AskingButton
            label={t("curhat.close")}
            warning={t("curhat.closeWarning")}
            action={t("common.close")}
            write={() => closeThread(thread.id)}
          />
        ) : null}
      </Row>
    </Column>
  );
}
