import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { isAnswered } from "../../../rules/scoring.js";
import { Button, ButtonRow, Dialog, Notice } from "../kit";

export function SubmitDialog({ sitting, questions, onClose }) {
  const { t } = useTranslation();
  const answers = useStore(sitting.store, (state) => state.answers);
  const blanks = questions.filter(({ id }) => !isAnswered(answers[id])).length;
  const doubts = questions.filter(({ id }) => answers[id]?.unsure).length;
  return (
    <Dialog
      inView
      tone={blanks ? "warn" : "info"}
      title={t("runner.confirm")}
      message={t("runner.final")}
    >
      <Notice
        tone={blanks ? "bad" : "good"}
        message={blanks ? t("runner.blanks", { count: blanks }) : t("runner.allAnswered")}
      />
      {doubts ? <Notice tone="warn" message={t("runner.doubts", { count: doubts })} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("runner.keepWorking")} onPress={onClose} />
        <Button label={t("runner.submit")} onPress={sitting.submit} />
      </ButtonRow>
    </Dialog>
  );
}
