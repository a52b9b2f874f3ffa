import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isUnmarked } from "../../../../rules/markingOrder.js";
import { isAnswered } from "../../../../rules/scoring.js";
import { size, width } from "../../../constants/tokens";
import { useWrite } from "../../../hooks/useWrite";
import { zeroBlankEssays } from "../../../services/api/grading";
import { tellDone } from "../../../services/feedback";
import { Check, Select } from "../../form";
import { Button, Chips, Column, confirm, Row } from "../../kit";
import { ClassChips } from "../ClassChips";
import { writerOf } from "./EssayCard";

function ZeroBlanksButton({ examId, attempts }) {
  const { t } = useTranslation();
  const blanks = attempts
    .flatMap(({ answers }) => answers)
    .filter((essay) => isUnmarked(essay) && !isAnswered(essay));
  const zero = useWrite(() => zeroBlankEssays(examId), {
    onSuccess: ({ count }) => tellDone(t("grading.marking.zeroed", { count })),
  });
  if (!blanks.length) return null;
  const label = t("grading.marking.zeroBlanks", { count: blanks.length });
  const question = {
    title: label,
    message: t("grading.marking.zeroMessage"),
    action: t("grading.marking.giveZero"),
  };
  return (
    <Button
      small
      look="outlined"
      label={label}
      busy={zero.isPending}
      onPress={async () => (await confirm(question)) && zero.mutate()}
    />
  );
}

/** Jumps to a question or a student, at their first unmarked essay. */
function JumpList({ essays, flow, view }) {
  const { t } = useTranslation();
  const byQuestion = view.by === "question";
  const groupOf = (essay) => (byQuestion ? essay.question.id : essay.attempt.id);
  const labelOf = (essay) =>
    byQuestion
      ? t("questions.number", { number: essay.question.order + 1 })
      : writerOf(essay, view.hidesNames, t);
  const groups = new Map(essays.map((essay) => [groupOf(essay), essay]));
  function jump(id) {
    const group = essays.filter((essay) => groupOf(essay) === id);
    flow.goTo(group.find(isUnmarked) ?? group[0]);
  }
  if (groups.size < 2) return null;
  return (
    <Column style={styles.jump}>
      <Select
        label={t("grading.marking.jump")}
        options={[...groups].map(([value, essay]) => ({ value, label: labelOf(essay) }))}
        value={groupOf(flow.current)}
        onChange={jump}
      />
    </Column>
  );
}

export function MarkingOptions({ examId, data, essays, flow, view, onChange }) {
  const { t } = useTranslation();
  const orders = ["question", "student"].map((value) => ({
    value,
    label: t(`grading.marking.by.${value}`),
  }));
  return (
    <Row wrap gap="md">
      <Chips
        label={t("grading.marking.order")}
        options={orders}
        value={view.by}
        onChange={(by) => onChange({ by })}
      />
      <JumpList essays={essays} flow={flow} view={view} />
      <ClassChips
        rows={data.attempts}
        value={view.classId}
        onChange={(classId) => onChange({ classId })}
      />
      <Check
        label={t("grading.marking.hideNames")}
        value={view.hidesNames}
        onChange={(hidesNames) => onChange({ hidesNames })}
      />
      <ZeroBlanksButton examId={examId} attempts={data.attempts} />
    </Row>
  );
}

const styles = StyleSheet.create({
  jump: { flexGrow: 1, flexBasis: size.sidebar / 2, maxWidth: width.dialog },
});
