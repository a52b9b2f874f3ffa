import { useTranslation } from "react-i18next";
import { Form, SubmitButton } from "../form";
import { Button, Dialog } from "../kit";

export function FormDialog({
  title,
  message,
  action,
  onClose,
  onSaved = onClose,
  children,
  ...form
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Form {...form} onSaved={onSaved}>
        {children}
        <SubmitButton label={action} />
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
      </Form>
    </Dialog>
  );
}
