import { useTranslation } from "react-i18next";
import { useSheetImport } from "../../../hooks/useSheetImport";
import { Button, ButtonRow, Notice, Screen } from "../../kit";
import { Progress } from "../Progress";
import { FileChoice } from "./FileChoice";
import { ImportPreview } from "./ImportPreview";

export const NEXT_PAGES = { people: "/admin/cards", timetable: "/admin/timetable" };

export function ImportScreen({ kind }) {
  const { t } = useTranslation();
  const { fileName, preview, outcome, error, progress, choose, confirm, restart } =
    useSheetImport(kind);
  const screen = { title: t(`imports.${kind}.title`), backTo: "/admin" };
  const another = (
    <Button
      look="outlined"
      label={t("imports.another")}
      disabled={Boolean(progress)}
      onPress={restart}
    />
  );
  const status = (
    <>
      {progress ? <Progress {...progress} /> : null}
      {error ? <Notice tone="bad" message={error.message} /> : null}
    </>
  );

  if (outcome)
    return (
      <Screen {...screen}>
        <Notice tone="good" message={t("imports.done", outcome.counts)} />
        <ButtonRow>
          <Button label={t(`imports.${kind}.next`)} href={NEXT_PAGES[kind]} />
          {another}
        </ButtonRow>
      </Screen>
    );

  if (!preview)
    return (
      <Screen {...screen}>
        {status}
        <FileChoice kind={kind} isBusy={Boolean(progress)} onChoose={choose} />
      </Screen>
    );

  const count = preview.counts.added + preview.counts.changed + preview.counts.removed;
  const footer = (
    <>
      {status}
      <ButtonRow>
        {another}
        <Button
          label={count ? t("imports.confirm", { count }) : t("imports.nothingNew")}
          disabled={!count}
          busy={Boolean(progress)}
          onPress={confirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen {...screen} scrolls={false} footer={footer}>
      <ImportPreview kind={kind} fileName={fileName} preview={preview} />
    </Screen>
  );
}
