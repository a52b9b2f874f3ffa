import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { formatDateTime, formatPeriod } from "../../services/formats";
import { Body, Button, Column, Detail, Details, Notice, Panel, Row } from "../kit";
import { isSubmitted } from "./AssignedExamRow";
import { StartPanel } from "./StartPanel";

const RULES = ["once", "stay", "lock", "saved"];

/** What the student can do about the exam now. */
export function ExamAction({ exam }) {
  const { t } = useTranslation();
  const { state, attemptId } = exam;
  if (attemptId && isSubmitted(exam))
    return <Button label={t("exams.seeResult")} href={`/results/${attemptId}`} />;
  if (attemptId)
    return (
      <Button label={t("exams.resume")} onPress={() => router.replace(`/attempts/${attemptId}`)} />
    );
  if (state === "open") return <StartPanel exam={exam} />;
  if (state === "upcoming")
    return <Notice message={t("exams.notOpen", { at: formatDateTime(exam.opensAt) })} />;
  return <Notice tone="warn" message={t("exams.missed")} />;
}

export function ExamIntro({ exam }) {
  const { t } = useTranslation();
  return (
    <>
      <Details
        rows={[
          [t("common.subject"), `${exam.subjectName} · ${t(`common.examTypes.${exam.type}`)}`],
          [t("exams.window"), formatPeriod(exam.opensAt, exam.closesAt)],
          [t("exams.duration"), t("common.minutes", { count: exam.durationMin })],
          [t("exams.questions"), t("common.questions", { count: exam.questionCount })],
        ]}
      />
      <Panel title={t("exams.rules")}>
        <Column gap="sm" role="list">
          {RULES.map((rule, index) => (
            <Row key={rule} top role="listitem">
              <Body bold tone="info" aria-hidden>
                {index + 1}
              </Body>
              <Column grow>
                <Detail>{t(`exams.rule.${rule}`, { count: exam.maxViolations })}</Detail>
              </Column>
            </Row>
          ))}
        </Column>
      </Panel>
    </>
  );
}
