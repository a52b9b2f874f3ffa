import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../../services/formats";
import { Check } from "../../form";
import { Badge, Button, Column, Detail, Panel, Row } from "../../kit";
import { QuestionStem } from "../../questions/QuestionSheet";
import { KeyedQuestion } from "../KeyedQuestion";

const TONES = { easy: "good", medium: "info", hard: "warn" };

function Difficulty({ facility, level, sitters }) {
  const { t } = useTranslation();
  if (facility === null) return <Badge tone="quiet" label={t("questions.neverSat")} />;
  const share = t("questions.facility", { percent: Math.round(facility * 100), count: sitters });
  return <Badge tone={TONES[level]} label={`${t(`analysis.levels.${level}`)} · ${share}`} />;
}

export function EarlierQuestion({ question, isChosen, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { examTitle, subjectName, opensAt, order, kind } = question;
  return (
    <Panel>
      <Column gap="sm">
        <Detail>{`${examTitle} · ${subjectName} · ${formatDate(opensAt)}`}</Detail>
        <Row wrap gap="xs">
          <Badge tone="quiet" label={t(`questions.kinds.${kind}`)} />
          <Difficulty {...question} />
          {question.voided ? <Badge tone="bad" label={t("questions.voided")} /> : null}
        </Row>
        {isOpen ? (
          <KeyedQuestion question={question} />
        ) : (
          <QuestionStem question={{ ...question, passage: null }} />
        )}
        <Row between wrap>
          <Check
            label={t("questions.take", { number: order + 1 })}
            value={isChosen}
            onChange={(chooses) => onChoose(question, chooses)}
          />
          <Button
            small
            look="outlined"
            label={t(isOpen ? "questions.hide" : "questions.showWhole")}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        </Row>
      </Column>
    </Panel>
  );
}
