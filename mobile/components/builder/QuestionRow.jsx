import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { partsOf } from "../../../rules/richText.js";
import { Badge, Button, ButtonRow, Detail, IconButton, ListRow, Panel, Row } from "../kit";
import { RichText } from "../questions/RichText";
import { QuestionEditor } from "./QuestionEditor";

const EXCERPT_LENGTH = 90;

/** The start of a text, which never ends within a formula. */
function excerptOf(text) {
  let excerpt = "";
  for (const { text: words, source } of partsOf(text)) {
    const room = EXCERPT_LENGTH - excerpt.length;
    if (room <= 0 || words?.length > room)
      return `${excerpt}${words?.slice(0, Math.max(0, room)) ?? ""}…`;
    excerpt += source ?? words;
  }
  return excerpt;
}

/** One line a question, which opens into its editor. Typing in one redraws no other. */
export const QuestionRow = memo(function QuestionRow({
  question,
  index,
  isLast,
  isOpen,
  isFrozen,
  hasErrors,
  errors,
  previousPassage,
  actions,
}) {
  const { t } = useTranslation();
  const number = index + 1;
  const heading = t("questions.number", { number });
  const movers = isFrozen ? null : (
    <>
      <IconButton
        label={t("builder.moveUp", { number })}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => actions.move(question.id, -1)}
      />
      <IconButton
        label={t("builder.moveDown", { number })}
        icon={ArrowDown}
        disabled={isLast}
        onPress={() => actions.move(question.id, 1)}
      />
    </>
  );

  if (isOpen) {
    return (
      <Panel title={`${heading} · ${t(`questions.kinds.${question.kind}`)}`} actions={movers}>
        <QuestionEditor
          question={question}
          onChange={actions.replace}
          errors={errors}
          isFrozen={isFrozen}
          previousPassage={previousPassage}
        />
        <ButtonRow>
          {!isFrozen && (
            <Button
              small
              look="danger"
              label={t("common.delete")}
              onPress={() => actions.remove(question.id)}
            />
          )}
          {!isFrozen && (
            <Button
              small
              look="outlined"
              label={t("builder.duplicate")}
              onPress={() => actions.duplicate(question.id)}
            />
          )}
          <Button small label={t("builder.fold")} onPress={() => actions.open(null)} />
        </ButtonRow>
      </Panel>
    );
  }

  const excerpt = excerptOf(question.text);
  const letter = OPTION_LETTERS[question.correctIndex];
  return (
    <ListRow heading={heading} onPress={() => actions.open(question.id)} actions={movers}>
      {excerpt ? (
        <RichText text={excerpt} />
      ) : (
        <Detail>{t(question.imageUrl ? "questions.image" : "builder.unwritten")}</Detail>
      )}
      <Row wrap gap="xs">
        <Badge
          label={letter ? t("builder.key", { letter }) : t(`questions.kinds.${question.kind}`)}
        />
        <Badge
          tone="quiet"
          label={t("questions.points", { count: Number(question.points) || 0 })}
        />
        {hasErrors ? <Badge tone="bad" label={t("builder.unfinished")} /> : null}
      </Row>
    </ListRow>
  );
});
