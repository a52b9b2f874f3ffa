import FileUp from "lucide-react-native/icons/file-up";
import Library from "lucide-react-native/icons/library";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuestionImport } from "../../hooks/useQuestionImport";
import { tellDone } from "../../services/feedback";
import { Button, ButtonRow } from "../kit";
import { ImportPreview } from "./importing/ImportPreview";
import { ImportSource } from "./importing/ImportSource";
import { ReuseDialog } from "./reuse/ReuseDialog";

/** Adds questions that already exist, in a file or in an earlier exam. The exam has `room` for so many more. */
export function QuestionSources({ examId, subjectId, room, onAdd }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  function add(questions) {
    onAdd(questions);
    close();
    tellDone(t("questions.added", { count: questions.length }));
  }

  // Kept here, so that closing the dialog loses no pasted text and no fixes.
  const importing = useQuestionImport(add);
  const ImportStep = importing.preview ? ImportPreview : ImportSource;
  return (
    <>
      <ButtonRow>
        <Button
          look="outlined"
          icon={FileUp}
          label={t("questions.import")}
          onPress={() => setOpen("import")}
        />
        <Button
          look="outlined"
          icon={Library}
          label={t("questions.reuse")}
          onPress={() => setOpen("reuse")}
        />
      </ButtonRow>
      {open === "import" ? <ImportStep importing={importing} room={room} onClose={close} /> : null}
      {open === "reuse" ? (
        <ReuseDialog
          examId={examId}
          subjectId={subjectId}
          room={room}
          onAdd={add}
          onClose={close}
        />
      ) : null}
    </>
  );
}
