import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pin from "lucide-react-native/icons/pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EXAM_LIMITS, OPTION_LETTERS } from "../../../rules/examLimits.js";
import { replacedAt, withOptionImage, withoutOption } from "../../../rules/questionEdits.js";
import { color, outlined, radius, size, space } from "../../constants/tokens";
import { Check, Field, ImageSlot } from "../form";
import { Button, Column, Heading, IconButton, Row, Tap, TextBox } from "../kit";

export function OptionEditor({ question, index, onChange, error, isFrozen }) {
  const { t } = useTranslation();
  const [showsTools, setShowsTools] = useState(false);
  const { options, pinnedOptions } = question;
  const letter = OPTION_LETTERS[index];
  const label = t("builder.option", { letter });
  const imageUrl = question.optionImageUrls[index] ?? null;
  const isCorrect = question.correctIndex === index;
  const isPinned = pinnedOptions.includes(index);
  const change = (fields) => onChange({ ...question, ...fields });

  function remove() {
    setShowsTools(false);
    onChange(withoutOption(question, index));
  }

  return (
    <Field error={error}>
      <Row>
        <Tap
          role="radio"
          aria-checked={isCorrect}
          aria-label={t("builder.markCorrect", { letter })}
          disabled={isFrozen}
          onPress={() => change({ correctIndex: index })}
          style={[styles.letter, isCorrect && styles.correct]}
        >
          <Heading tone={isCorrect ? "light" : "info"}>{letter}</Heading>
        </Tap>
        <Column grow>
          <TextBox
            label={label}
            maxLength={EXAM_LIMITS.optionLength}
            isInvalid={Boolean(error)}
            value={options[index]}
            onChangeText={(text) => change({ options: replacedAt(options, index, text) })}
          />
        </Column>
        <IconButton
          label={t("builder.optionTools", { letter })}
          aria-expanded={showsTools}
          icon={isPinned ? Pin : Ellipsis}
          onPress={() => setShowsTools(!showsTools)}
        />
      </Row>
      {showsTools || imageUrl ? (
        <Column gap="xs" style={styles.tools}>
          <ImageSlot
            purpose="question"
            label={label}
            value={imageUrl}
            onChange={(url) => onChange(withOptionImage(question, index, url))}
          />
          {showsTools ? (
            <Check
              label={t("builder.pinOption")}
              value={isPinned}
              onChange={(pins) =>
                change({
                  pinnedOptions: pins
                    ? [...pinnedOptions, index]
                    : pinnedOptions.filter((other) => other !== index),
                })
              }
            />
          ) : null}
          {showsTools && !isFrozen && options.length > EXAM_LIMITS.minOptions ? (
            <Row>
              <Button small look="danger" label={t("builder.removeOption")} onPress={remove} />
            </Row>
          ) : null}
        </Column>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  letter: {
    ...outlined,
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  correct: { backgroundColor: color.green, borderColor: color.green },
  tools: { paddingLeft: size.target + space.sm },
});
