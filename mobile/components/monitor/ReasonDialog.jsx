import { useState } from "react";
import { useTranslation } from "react-i18next";
import { tellDone } from "../../services/feedback";
import { Field } from "../form";
import { Button, ButtonRow, Dialog, Notice, TextBox } from "../kit";
import { useIntervention } from "./useIntervention";

export function ReasonBox({ hint, ...box }) {
  const { t } = useTranslation();
  return (
    <Field label={t("common.reason")} hint={hint}>
      <TextBox label={t("common.reason")} maxLength={300} {...box} />
    </Field>
  );
}

/** Confirms one of `monitor.<action>`. Its usual reason is already typed, so agreeing is one tap. */
export function ReasonDialog({ action, exam, message, send, disabled, look, onClose, children }) {
  const { t } = useTranslation();
  const text = (part, values) => t(`monitor.${action}.${part}`, values);
  const [reason, setReason] = useState(text("reason"));
  const write = useIntervention(exam.id, {
    onSuccess({ changed }) {
      tellDone(changed ? text("done") : t("monitor.nothingToDo"));
      onClose();
    },
  });
  return (
    <Dialog title={text("title")} message={message} onClose={onClose}>
      {children}
      <ReasonBox value={reason} onChangeText={setReason} />
      {write.error ? <Notice tone="bad" message={write.error.message} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button
          look={look}
          label={text("confirm")}
          busy={write.isPending}
          disabled={disabled || !reason.trim()}
          onPress={() => write.mutate(() => send(reason))}
        />
      </ButtonRow>
    </Dialog>
  );
}
