import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Stepper } from "../kit";
import { QuestionSheet } from "../questions/QuestionSheet";

/** The questions one at a time, as a student gets them. Answers given here go nowhere. */
export function PaperPreview({ questions, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState({});
  return (
    <Dialog wide title={t("builder.preview")} onClose={onClose}>
      <Stepper
        label={t("builder.previewPosition", { number: index + 1, total: questions.length })}
        isFirst={index === 0}
        isLast={index === questions.length - 1}
        onStep={(step) => setIndex(index + step)}
      />
      <QuestionSheet
        key={index}
        question={questions[index]}
        answer={answers[index]}
        onAnswer={(answer) => setAnswers({ ...answers, [index]: answer })}
      />
      <Button look="outlined" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
