import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import KeyRound from "lucide-react-native/icons/key-round";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { downloadQuestions } from "../../services/api/questions";
import { Button, ButtonRow, Detail, Empty, Heading, Panel } from "../kit";
import { printKey, printPaper } from "./paperCopy";

function ExportButton({ run, ...button }) {
  const { mutate, isPending } = useWrite(run, { refreshes: false });
  return <Button busy={isPending} onPress={() => mutate()} {...button} />;
}

export function ExportChoices({ exam }) {
  const { t } = useTranslation();
  if (!exam.questions?.length)
    return (
      <Empty message={t(exam.questions ? "questions.noneToExport" : "questions.authorsOnly")} />
    );
  return (
    <>
      <Heading>{`${exam.title} · ${t("common.questions", { count: exam.questions.length })}`}</Heading>
      <Panel title={t("questions.onPaper")}>
        <Detail>{t("questions.onPaperHint")}</Detail>
        <ButtonRow>
          <ExportButton
            icon={Printer}
            label={t("questions.printPaper")}
            run={() => printPaper(exam)}
          />
          <ExportButton
            look="outlined"
            icon={KeyRound}
            label={t("questions.printKey")}
            run={() => printKey(exam)}
          />
        </ButtonRow>
      </Panel>
      <Panel title={t("questions.asFile")}>
        <Detail>{t("questions.asFileHint")}</Detail>
        <ButtonRow>
          <ExportButton
            look="outlined"
            icon={FileSpreadsheet}
            label={t("common.download")}
            run={() => downloadQuestions(exam, "xlsx")}
          />
          <ExportButton
            look="outlined"
            icon={FileText}
            label={t("questions.downloadGift")}
            run={() => downloadQuestions(exam, "gift")}
          />
        </ButtonRow>
      </Panel>
    </>
  );
}
