import BookOpen from "lucide-react-native/icons/book-open";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EXAM_LIMITS } from "../../../rules/examLimits.js";
import { size } from "../../constants/tokens";
import { Field, ImageSlot, NumberBox } from "../form";
import { Button, Column, Row, TextBox } from "../kit";
import { OptionEditor } from "./OptionEditor";
import { TypesetPreview } from "./TypesetPreview";

/**
 * Edits one question. `errors` has the question's shape, with messages for values. `isFrozen` leaves
 * only the wording open. A new passage starts as `previousPassage`, so that two questions can share it.
 */
export function QuestionEditor({ question, onChange, errors = {}, isFrozen, previousPassage }) {
  const { t } = useTranslation();
  const change = (fields) => onChange({ ...question, ...fields });
  const hasPassage = typeof question.passage === "string";

  const textField = (name, label, { hint, ...box }) => (
    <Field label={label} hint={hint} error={errors[name]}>
      <TextBox
        label={label}
        maxLength={EXAM_LIMITS.questionLength}
        isInvalid={Boolean(errors[name])}
        value={question[name] ?? ""}
        onChangeText={(text) => change({ [name]: text })}
        {...box}
      />
    </Field>
  );

  return (
    <Column>
      {hasPassage
        ? textField("passage", t("builder.passage"), { lines: 5, hint: t("builder.passageHint") })
        : null}
      {textField("text", t("builder.questionText"), {
        lines: 3,
        hint: t("questions.formulaHint"),
        autoFocus: !question.text && !question.imageUrl,
      })}
      {question.kind === "essay" ? (
        textField("modelAnswer", t("builder.modelAnswer"), { lines: 2 })
      ) : (
        <Field
          label={t("builder.options")}
          error={
            errors.correctIndex ?? (typeof errors.options === "string" ? errors.options : undefined)
          }
        >
          <Column gap="sm">
            {question.options.map((_, index) => (
              <OptionEditor
                key={index}
                question={question}
                index={index}
                onChange={onChange}
                isFrozen={isFrozen}
                error={Array.isArray(errors.options) ? errors.options[index] : undefined}
              />
            ))}
            {!isFrozen && question.options.length < EXAM_LIMITS.maxOptions ? (
              <Row>
                <Button
                  small
                  look="outlined"
                  icon={Plus}
                  label={t("builder.addOption")}
                  onPress={() => change({ options: [...question.options, ""] })}
                />
              </Row>
            ) : null}
          </Column>
        </Field>
      )}
      <TypesetPreview question={question} />
      <ImageSlot
        purpose="question"
        label={t("questions.image")}
        value={question.imageUrl}
        onChange={(imageUrl) => change({ imageUrl })}
      />
      {hasPassage ? null : (
        <Row>
          <Button
            small
            look="outlined"
            icon={BookOpen}
            label={t("builder.addPassage")}
            onPress={() => change({ passage: previousPassage ?? "" })}
          />
        </Row>
      )}
      <Field label={t("builder.points")} error={errors.points}>
        <NumberBox
          label={t("builder.points")}
          inputMode="numeric"
          editable={!isFrozen}
          isInvalid={Boolean(errors.points)}
          value={question.points}
          onChange={(points) => change({ points })}
          style={styles.points}
        />
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({ points: { width: size.control * 2 } });
