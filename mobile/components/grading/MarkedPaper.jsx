import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { attemptPaper, gradeReview } from "../../services/api/grading";
import { formatNumber } from "../../services/formats";
import { Badge, Body, Button, Column, Detail, Panel, RowList, Screen, Title } from "../kit";
import { usableData } from "../kit/States";
import { OptionRow, QuestionStem } from "../questions/QuestionSheet";
import { WrittenAnswer } from "./WrittenAnswer";

function PointsBadge({ question: { answer, points, voided } }) {
  const { t } = useTranslation();
  if (voided) return <Badge tone="quiet" label={t("grading.keys.voided")} />;
  if (answer.points === null) return <Badge tone="warn" label={t("grading.marking.unmarked")} />;
  const tone = { 0: "bad", [points]: "good" }[answer.points] ?? "warn";
  const label = t("grading.pointsOf", { points: formatNumber(answer.points), max: points });
  return <Badge tone={tone} label={label} />;
}

function Options({ question }) {
  const { t } = useTranslation();
  const { choiceIndex } = question.answer;
  function markOf(index) {
    const [isKey, isChosen] = [question.correctIndex === index, choiceIndex === index];
    if (isKey) return <Badge tone="good" label={t(isChosen ? "grading.right" : "grading.key")} />;
    return isChosen ? <Badge tone="bad" label={t("grading.wrong")} /> : null;
  }
  return (
    <Column gap="sm">
      {question.options.map((_, index) => (
        <OptionRow
          key={index}
          question={question}
          index={index}
          isChosen={choiceIndex === index}
          mark={markOf(index)}
        />
      ))}
      {choiceIndex === null ? <Detail>{t("grading.blank")}</Detail> : null}
    </Column>
  );
}

function Essay({ question: { answer, modelAnswer } }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <WrittenAnswer label={t("grading.answer")} text={answer.text} />
      {answer.comment ? (
        <WrittenAnswer tone="info" label={t("grading.teachersComment")} text={answer.comment} />
      ) : null}
      {modelAnswer ? (
        <WrittenAnswer isRich tone="good" label={t("grading.modelAnswer")} text={modelAnswer} />
      ) : null}
    </Column>
  );
}

/** An attempt with its keys and marks. `action(paper)` stands under the heading. */
function MarkedPaper({ read, action, ...frame }) {
  const { t } = useTranslation();
  const query = useQuery(read(useLocalSearchParams().id));
  const paper = usableData(query);
  return (
    <Screen scrolls={false} {...frame}>
      <RowList
        query={query}
        items={paper?.questions}
        header={
          paper && (
            <Column gap="xs">
              <Title aria-level={2}>{paper.title}</Title>
              <Body bold>
                {t("grading.scoreOf", { name: paper.name, score: formatNumber(paper.score) })}
              </Body>
              {action?.(paper)}
            </Column>
          )
        }
        renderRow={(question, index) => (
          <Panel
            title={t("questions.number", { number: index + 1 })}
            actions={<PointsBadge question={question} />}
          >
            <QuestionStem question={question} />
            {question.kind === "essay" ? (
              <Essay question={question} />
            ) : (
              <Options question={question} />
            )}
          </Panel>
        )}
      />
    </Screen>
  );
}

export function ReviewPage() {
  const { t } = useTranslation();
  return <MarkedPaper read={gradeReview} title={t("grading.review.title")} backTo="/grades" />;
}

export function PaperPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const markButton = ({ examId, questions }) =>
    questions.some(({ kind, voided }) => kind === "essay" && !voided) && (
      <Button
        small
        look="outlined"
        label={t("grading.marking.title")}
        href={`/portal/exams/${examId}/marking?attemptId=${id}`}
      />
    );
  return (
    <MarkedPaper
      read={attemptPaper}
      action={markButton}
      title={t("grading.paper")}
      backTo="/portal/exams"
    />
  );
}
