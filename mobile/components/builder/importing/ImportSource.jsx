import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import { EXAM_LIMITS } from "../../../../rules/examLimits.js";
import { IMPORT_MAX_MEGABYTES } from "../../../../rules/importLimits.js";
import { useWrite } from "../../../hooks/useWrite";
import { downloadTemplate } from "../../../services/api/questions";
import { Field } from "../../form";
import { Button, ButtonRow, Dialog, Notice, TextBox } from "../../kit";

/** The first step: a file, or pasted text. */
export function ImportSource({ importing, onClose }) {
  const { t } = useTranslation();
  const { pasted, setPasted, reading, readFile, readPasted } = importing;
  const template = useWrite(downloadTemplate, { refreshes: false, onError: undefined });
  const limits = { megabytes: IMPORT_MAX_MEGABYTES, questions: EXAM_LIMITS.questions };
  const isReading = (source) => reading.isPending && source in reading.variables;
  const failure = reading.error ?? template.error;
  const footer = (
    <>
      {failure ? <Notice tone="bad" message={failure.message} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.close")} onPress={onClose} />
        <Button
          label={t("questions.readPasted")}
          disabled={!pasted.trim() || reading.isPending}
          busy={isReading("text")}
          onPress={readPasted}
        />
      </ButtonRow>
    </>
  );
  return (
    <Dialog wide title={t("questions.import")} footer={footer} onClose={onClose}>
      <Field hint={t("questions.fileHint", limits)}>
        <ButtonRow>
          <Button
            icon={FileUp}
            label={t("questions.chooseFile")}
            disabled={reading.isPending}
            busy={isReading("file")}
            onPress={readFile}
          />
          <Button
            look="outlined"
            icon={Download}
            label={t("questions.template")}
            busy={template.isPending}
            onPress={() => template.mutate()}
          />
        </ButtonRow>
      </Field>
      <Field label={t("questions.paste")} hint={t("questions.pasteHint")}>
        <TextBox
          label={t("questions.paste")}
          placeholder={t("questions.pasteExample")}
          lines={8}
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
        />
      </Field>
    </Dialog>
  );
}
