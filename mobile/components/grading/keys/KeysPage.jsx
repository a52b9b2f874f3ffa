import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OPTION_LETTERS } from "../../../../rules/examLimits.js";
import { examById } from "../../../services/api/exams";
import { Badge, Button, Column, Detail, Panel, Row, RowList, Screen, Title } from "../../kit";
import { OptionRow, QuestionStem } from "../../questions/QuestionSheet";
import { RegradeDialog } from "./RegradeDialog";

function KeyedQuestion({ question, onPropose }) {
  const { t } = useTranslation();
  const { voided, correctIndex } = question;
  const number = question.order + 1;
  const voiding = t(voided ? "grading.keys.restore" : "grading.keys.void", { number });
  const proposeKey = (index) =>
    onPropose({
      title: t("grading.keys.change", {
        number,
        from: OPTION_LETTERS[correctIndex],
        to: OPTION_LETTERS[index],
      }),
      change: { correctIndex: index },
    });
  return (
    <Panel
      title={t("questions.number", { number })}
      actions={
        <Badge
          tone={voided ? "bad" : "info"}
          label={
            voided ? t("grading.keys.voided") : t("questions.points", { count: question.points })
          }
        />
      }
    >
      <QuestionStem question={question} />
      {question.kind === "choice" ? (
        <Column gap="sm" role="radiogroup" aria-label={t("grading.keys.keyOf", { number })}>
          {question.options.map((_, index) => (
            <OptionRow
              key={index}
              question={question}
              index={index}
              isChosen={index === correctIndex}
              mark={index === correctIndex && <Badge tone="good" label={t("grading.key")} />}
              onPress={() => index !== correctIndex && proposeKey(index)}
            />
          ))}
        </Column>
      ) : null}
      <Row>
        <Button
          small
          look={voided ? "outlined" : "danger"}
          label={voiding}
          onPress={() => onPropose({ title: voiding, change: { voided: !voided } })}
        />
      </Row>
    </Panel>
  );
}

export function KeysPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examById(id));
  const [proposal, setProposal] = useState();
  return (
    <Screen title={t("grading.keys.title")} backTo={`/portal/exams/${id}`} scrolls={false}>
      <RowList
        query={query}
        items={query.data?.questions ?? []}
        header={
          query.data?.questions && (
            <Column gap="xs">
              <Title aria-level={2}>{query.data.title}</Title>
              <Detail>{t("grading.keys.hint")}</Detail>
            </Column>
          )
        }
        empty={t("grading.keys.none")}
        renderRow={(question) => (
          <KeyedQuestion
            question={question}
            onPropose={(proposed) => setProposal({ ...proposed, question })}
          />
        )}
      />
      {proposal ? <RegradeDialog {...proposal} onClose={() => setProposal(undefined)} /> : null}
    </Screen>
  );
}
