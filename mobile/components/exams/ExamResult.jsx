import { useQuery } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isRunning } from "../../../rules/examAccess.js";
import { textSize } from "../../constants/tokens";
import { assignedExam } from "../../services/api/attempts";
import { formatDateTime, formatNumber } from "../../services/formats";
import { Body, Button, Column, Details, Heading, Notice, Panel } from "../kit";

function Score({ result }) {
  const { t } = useTranslation();
  const grade = useQuery(assignedExam(result.examId)).data?.gradeScore ?? null;
  const score = grade ?? result.score;
  if (score === null) {
    const awaitsMarking = result.showResult && result.unmarkedEssays > 0;
    return (
      <Body center>
        {t(`exams.result.${awaitsMarking ? "awaitsMarking" : "awaitsPublishing"}`)}
      </Body>
    );
  }
  return (
    <Column gap="none">
      <Body center>{t(`exams.result.${grade === null ? "provisional" : "grade"}`)}</Body>
      <Heading center style={styles.score}>
        {formatNumber(score)}
      </Heading>
    </Column>
  );
}

/** `isCurrent` says that `result` was just read: only then does a reopened attempt open by itself. */
export function ExamResult({ result, isCurrent }) {
  const { t } = useTranslation();
  const { answered, questionCount: total, keptAside, violations } = result;
  if (isRunning(result)) {
    const runner = `/attempts/${result.id}`;
    if (isCurrent && result.isOnThisDevice) return <Redirect href={runner} />;
    return (
      <>
        <Notice message={t("exams.result.running")} />
        <Button label={t("exams.resume")} onPress={() => router.replace(runner)} />
      </>
    );
  }
  return (
    <>
      <Notice tone="good" message={t(`exams.result.endedBy.${result.endedBy ?? "student"}`)} />
      {keptAside ? (
        <Notice tone="warn" message={t("exams.result.keptAside", { count: keptAside })} />
      ) : null}
      <Panel title={result.title}>
        <Score result={result} />
      </Panel>
      <Details
        rows={[
          [t("exams.result.submittedAt"), formatDateTime(result.submittedAt)],
          [t("exams.result.answered"), t("exams.result.answeredOf", { answered, total })],
          violations > 0 && [t("exams.result.violations"), violations],
        ]}
      />
      <Button
        look="outlined"
        label={t("exams.backToList")}
        onPress={() => router.dismissTo("/exams")}
      />
    </>
  );
}

const styles = StyleSheet.create({ score: { fontSize: textSize.poster } });
