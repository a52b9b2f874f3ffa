import { setIn } from "formik";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { finishedQuestion } from "../../../../rules/inputs/questions.js";
import { readInput } from "../../../../rules/inputs/problems.js";
import { withKind } from "../../../../rules/questionEdits.js";
import { Check } from "../../form";
import { Button, Chips, Notice, Panel, Row } from "../../kit";
import { KeyedQuestion } from "../KeyedQuestion";
import { QuestionEditor } from "../QuestionEditor";

const KINDS = ["choice", "essay"];

/** One question of the preview, which opens into the builder's editor. Finishing a fix also takes it. */
export const ImportedQuestion = memo(function ImportedQuestion({ item, onChange }) {
  const { t, i18n } = useTranslation();
  const [step, setStep] = useState("shown");
  const { id, number, question, problems, isReady, isTaken, isChecked } = item;
  const gaps = () => readInput(finishedQuestion, question, i18n.language).problems;
  const edit = (edited) => onChange(id, { question: edited });

  function finish() {
    if (gaps().length) return setStep("refused");
    onChange(id, { isTaken: true, isChecked: true });
    setStep("shown");
  }

  const notices = isChecked && step === "shown" ? [] : problems;
  return (
    <Panel
      title={`${t("questions.number", { number })} · ${t(`questions.kinds.${question.kind}`)}`}
    >
      {notices.map((message) => (
        <Notice key={message} tone={isReady ? "warn" : "bad"} message={message} />
      ))}
      <Row between wrap>
        <Check
          label={t("questions.take", { number })}
          value={isTaken}
          onChange={(takes) => onChange(id, { isTaken: takes })}
        />
        {step === "shown" ? (
          <Button
            small
            look={notices.length ? "filled" : "outlined"}
            label={t(notices.length ? "questions.fix" : "common.edit")}
            onPress={() => setStep("editing")}
          />
        ) : null}
      </Row>
      {step === "shown" ? (
        <KeyedQuestion question={question} />
      ) : (
        <>
          <Chips
            label={t("builder.type")}
            options={KINDS.map((kind) => ({ value: kind, label: t(`questions.kinds.${kind}`) }))}
            value={question.kind}
            onChange={(kind) => edit(withKind(question, kind))}
          />
          <QuestionEditor
            question={question}
            onChange={edit}
            errors={
              step === "refused"
                ? gaps().reduce((errors, { field, message }) => setIn(errors, field, message), {})
                : undefined
            }
          />
        </>
      )}
      {step === "shown" ? null : <Button small label={t("builder.fold")} onPress={finish} />}
    </Panel>
  );
});
