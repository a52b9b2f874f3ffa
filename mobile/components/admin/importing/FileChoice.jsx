import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IMPORT_MAX_MEGABYTES, IMPORT_MAX_ROWS } from "../../../../rules/importLimits.js";
import { useWrite } from "../../../hooks/useWrite";
import { importTemplate } from "../../../services/api/admin";
import { saveFile } from "../../../services/localFiles";
import { Check } from "../../form";
import { Body, Button, ButtonRow, Detail, Panel } from "../../kit";

export function FileChoice({ kind, isBusy, onChoose }) {
  const { t } = useTranslation();
  const [replace, setReplace] = useState(false);
  const template = useWrite(
    async () => saveFile(await importTemplate(kind), `${t(`imports.${kind}.fileName`)}.xlsx`),
    { refreshes: false },
  );
  return (
    <Panel title={t("imports.file")}>
      <Body>{t(`imports.${kind}.about`)}</Body>
      <Detail>{t(`imports.${kind}.columns`)}</Detail>
      <Detail>
        {t("imports.limits", { megabytes: IMPORT_MAX_MEGABYTES, rows: IMPORT_MAX_ROWS })}
      </Detail>
      {kind === "timetable" ? (
        <Check label={t("imports.timetable.replace")} value={replace} onChange={setReplace} />
      ) : null}
      <ButtonRow>
        <Button
          icon={FileUp}
          label={t("imports.choose")}
          busy={isBusy}
          onPress={() => onChoose({ replace: String(replace) })}
        />
        <Button
          look="outlined"
          icon={Download}
          label={t("imports.template")}
          busy={template.isPending}
          onPress={template.mutate}
        />
      </ButtonRow>
    </Panel>
  );
}
