import { useFormikContext } from "formik";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { EXAM_LIMITS } from "../../../rules/examLimits.js";
import { useQuestionActions } from "../../hooks/useQuestionActions";
import { Button, ButtonRow, Column, Detail, Notice, Row, Title } from "../kit";
import { QuestionRow } from "./QuestionRow";
import { QuestionSources } from "./QuestionSources";

export function QuestionList({ examId, isFrozen }) {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  const { openId, actions } = useQuestionActions();
  const { questions } = values;
  const points = questions.reduce((sum, question) => sum + (Number(question.points) || 0), 0);
  const errorsOf = (index) =>
    Array.isArray(errors.questions) ? errors.questions[index] : undefined;
  return (
    <Column gap="sm">
      <Row between>
        <Title aria-level={2}>{t("builder.questions")}</Title>
        <Detail>{`${t("common.questions", { count: questions.length })} · ${t("questions.points", { count: points })}`}</Detail>
      </Row>
      {isFrozen ? <Notice message={t("builder.frozen")} /> : null}
      {typeof errors.questions === "string" ? (
        <Notice tone="bad" message={errors.questions} />
      ) : null}
      {questions.map((question, index) => (
        <QuestionRow
          key={question.id}
          question={question}
          index={index}
          isLast={index === questions.length - 1}
          isOpen={question.id === openId}
          isFrozen={isFrozen}
          hasErrors={Boolean(errorsOf(index))}
          errors={question.id === openId ? errorsOf(index) : undefined}
          previousPassage={questions[index - 1]?.passage}
          actions={actions}
        />
      ))}
      {isFrozen || questions.length >= EXAM_LIMITS.questions ? null : (
        <>
          <ButtonRow>
            <Button
              look="outlined"
              icon={Plus}
              label={t("builder.addChoice")}
              onPress={() => actions.add("choice")}
            />
            <Button
              look="outlined"
              icon={Plus}
              label={t("builder.addEssay")}
              onPress={() => actions.add("essay")}
            />
          </ButtonRow>
          <QuestionSources
            examId={examId}
            subjectId={values.subjectId}
            room={EXAM_LIMITS.questions - questions.length}
            onAdd={actions.append}
          />
        </>
      )}
    </Column>
  );
}
