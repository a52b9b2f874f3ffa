import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { assessmentInput, scoresInput } from "../../../../rules/inputs/grading.js";
import { useWrite } from "../../../hooks/useWrite";
import {
  assessmentById,
  createAssessment,
  deleteAssessment,
  enterScores,
  replaceAssessment,
} from "../../../services/api/grading";
import { tellDone } from "../../../services/feedback";
import { formatDate, schoolToday } from "../../../services/formats";
import { queryClient } from "../../../services/queryCache";
import { Form, FormProblem, SubmitButton } from "../../form";
import {
  Button,
  ButtonRow,
  Column,
  confirm,
  Detail,
  Empty,
  Panel,
  Row,
  Screen,
  Title,
} from "../../kit";
import { StaleNotice } from "../../kit/States";
import { FormDialog } from "../FormDialog";
import { PublishingButton } from "../Publishing";
import { QueryPage } from "../QueryPage";
import { AssessmentFields } from "./AssessmentFields";
import { ScoreRows } from "./ScoreRows";

const BOOK = "/portal/gradebook";
const TOOL = { small: true, look: "outlined" };

export function NewAssessmentPage() {
  const { t } = useTranslation();
  const { classId = null, subjectId = null } = useLocalSearchParams();
  return (
    <Screen title={t("grading.assessment.title")} backTo={BOOK}>
      <Form
        initialValues={{
          title: "",
          kind: "paper",
          classId,
          subjectId,
          date: schoolToday(),
          passMark: null,
        }}
        schema={assessmentInput}
        onSubmit={createAssessment}
        onSaved={({ id }) => router.replace(`/portal/assessments/${id}`)}
      >
        <Panel title={t("grading.assessment.add")}>
          <AssessmentFields isNew />
          <SubmitButton label={t("grading.assessment.create")} />
        </Panel>
      </Form>
    </Screen>
  );
}

function Tools({ assessment: { rows, ...assessment } }) {
  const { t } = useTranslation();
  const { id } = assessment;
  const [isEditing, setEditing] = useState(false);
  const removal = useWrite(() => deleteAssessment(id), { onSuccess: () => router.dismissTo(BOOK) });
  const question = {
    tone: "bad",
    title: t("grading.assessment.deleteQuestion"),
    message: t("grading.assessment.deleteMessage"),
    action: t("common.delete"),
  };
  return (
    <Row wrap>
      <Button {...TOOL} label={t("common.edit")} onPress={() => setEditing(true)} />
      <Button
        {...TOOL}
        label={t("grading.log.title")}
        href={`/portal/assessments/${id}/grade-log`}
      />
      {rows.some(({ status }) => status === "published") ? (
        <PublishingButton {...TOOL} step="withdraw" work={{ assessmentId: id }} rows={rows} />
      ) : null}
      <Button
        small
        look="danger"
        label={t("common.delete")}
        onPress={async () => (await confirm(question)) && removal.mutate()}
      />
      {isEditing ? (
        <FormDialog
          title={t("common.edit")}
          initialValues={assessment}
          schema={assessmentInput}
          onSubmit={(body) => replaceAssessment(id, body)}
          onClose={() => setEditing(false)}
        >
          <AssessmentFields />
        </FormDialog>
      ) : null}
    </Row>
  );
}

function Assessment({ assessment, query, frame }) {
  const { t } = useTranslation();
  const { id, rows } = assessment;
  const facts = [
    t(`grading.kinds.${assessment.kind}`),
    assessment.className,
    assessment.subjectName,
    formatDate(assessment.date),
  ];
  function showSaved(saved, { reset }) {
    queryClient.setQueryData(assessmentById(id).queryKey, saved);
    reset();
    tellDone(t("common.saved"));
  }
  return (
    <Form
      draftName={`scores:${id}`}
      initialValues={{ scores: {} }}
      schema={scoresInput}
      onSubmit={(body) => enterScores(id, body)}
      onSaved={showSaved}
    >
      {({ values, submitForm, isSubmitting }) => {
        const hasTyping = Object.keys(values.scores).length > 0;
        const footer = (
          <>
            <FormProblem />
            <ButtonRow>
              <Button
                label={t("grading.assessment.save")}
                disabled={!hasTyping}
                busy={isSubmitting}
                onPress={submitForm}
              />
              <PublishingButton
                step="publish"
                disabled={hasTyping}
                work={{ assessmentId: id }}
                rows={rows}
              />
            </ButtonRow>
          </>
        );
        return (
          <Screen {...frame} footer={footer}>
            <StaleNotice query={query} />
            <Column gap="xs">
              <Title aria-level={2}>{assessment.title}</Title>
              <Detail>{facts.join(" · ")}</Detail>
            </Column>
            <Tools assessment={assessment} />
            <Detail>{t("grading.assessment.hint")}</Detail>
            {rows.length ? <ScoreRows rows={rows} /> : <Empty message={t("grading.noStudents")} />}
          </Screen>
        );
      }}
    </Form>
  );
}

export function AssessmentPage() {
  const { t } = useTranslation();
  const query = useQuery(assessmentById(useLocalSearchParams().id));
  return (
    <QueryPage query={query} title={t("grading.assessment.title")} backTo={BOOK}>
      {(assessment, frame) => <Assessment assessment={assessment} query={query} frame={frame} />}
    </QueryPage>
  );
}
