import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COMMENT_LENGTH } from "../../../../rules/inputs/grading.js";
import { isUnmarked } from "../../../../rules/markingOrder.js";
import { useWide } from "../../../hooks/useWide";
import { formatNumber } from "../../../services/formats";
import { Field } from "../../form";
import { Badge, Button, Column, Panel, Row, Stepper, TextBox } from "../../kit";
import { QuestionStem } from "../../questions/QuestionSheet";
import { WrittenAnswer } from "../WrittenAnswer";

export const writerOf = ({ attempt, seat }, hidesNames, t) =>
  hidesNames
    ? t("grading.marking.anonymous", { number: seat + 1 })
    : [attempt.name, attempt.className].filter(Boolean).join(" · ");

export function EssayCard({ flow, essays, hidesNames }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const essay = flow.current;
  const { question } = essay;
  const place = essays.indexOf(essay);
  const Pair = isWide ? Row : Column;
  const badge = isUnmarked(essay) ? (
    <Badge tone="warn" label={t("grading.marking.unmarked")} />
  ) : (
    <Badge
      tone="good"
      label={t("grading.pointsOf", { points: formatNumber(essay.points), max: question.points })}
    />
  );
  return (
    <Column gap="sm">
      <Stepper
        label={writerOf(essay, hidesNames, t)}
        isFirst={place === 0}
        isLast={place === essays.length - 1}
        onStep={(step) => flow.goTo(essays[place + step])}
      />
      <Panel title={t("questions.number", { number: question.order + 1 })} actions={badge}>
        <QuestionStem question={question} />
        <Pair gap="sm" style={styles.pair}>
          <WrittenAnswer grow={isWide} label={t("grading.answer")} text={essay.text} />
          {question.modelAnswer ? (
            <WrittenAnswer
              isRich
              grow={isWide}
              tone="good"
              label={t("grading.modelAnswer")}
              text={question.modelAnswer}
            />
          ) : null}
        </Pair>
        <Field label={t("grading.marking.comment")}>
          <TextBox
            label={t("grading.marking.comment")}
            maxLength={COMMENT_LENGTH}
            value={flow.comment}
            onChangeText={(comment) => flow.type({ comment })}
            onSubmitEditing={flow.advance}
          />
        </Field>
        {isUnmarked(essay) ? null : (
          <Row>
            <Button
              small
              look="outlined"
              label={t("grading.marking.unmark")}
              onPress={flow.unmark}
            />
          </Row>
        )}
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "stretch" } });
