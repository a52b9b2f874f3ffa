import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { font, space, textSize } from "../../constants/tokens";
import { formatDateTime, zoneLabel } from "../../services/formats";
import { Column, Detail, Details, Heading, Panel, Row, Title } from "../kit";
import { ExamControls } from "./ExamControls";
import { ExamPages } from "./ExamPages";
import { ExamBadges } from "./ExamSummary";

export function ExamDetails({ exam }) {
  const { t } = useTranslation();
  const named = exam.addedStudentIds.length
    ? [t("builder.named", { count: exam.addedStudentIds.length })]
    : [];
  const yesOrNo = (name) => [t(`builder.${name}`), t(exam[name] ? "common.yes" : "common.no")];
  return (
    <>
      <Column gap="xs">
        <Title aria-level={2}>{exam.title}</Title>
        <Row wrap gap="xs">
          <ExamBadges exam={exam} />
        </Row>
      </Column>
      {exam.status === "published" && exam.accessToken ? (
        <Panel title={t("builder.token")}>
          <Column gap="none">
            <Heading center selectable style={styles.token}>
              {exam.accessToken}
            </Heading>
            <Detail center>{t("builder.tokenHint")}</Detail>
          </Column>
        </Panel>
      ) : null}
      <ExamPages exam={exam} />
      <Details
        rows={[
          [t("common.subject"), exam.subjectName],
          [t("builder.classes"), [...exam.classNames, ...named].join(", ") || null],
          [t("builder.opensAt"), `${formatDateTime(exam.opensAt)} ${zoneLabel()}`],
          [t("builder.closesAt"), `${formatDateTime(exam.closesAt)} ${zoneLabel()}`],
          [t("builder.duration"), t("common.minutes", { count: exam.durationMin })],
          [t("builder.questions"), t("common.questions", { count: exam.questionCount })],
          ...["shuffleQuestions", "shuffleOptions", "showResult"].map(yesOrNo),
          [t("builder.maxViolations"), String(exam.maxViolations)],
        ]}
      />
      {exam.duty === "author" ? <ExamControls exam={exam} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The title face draws 4 much like Y.
  token: { fontFamily: font.bold, fontSize: textSize.wordmark, letterSpacing: space.xs },
});
