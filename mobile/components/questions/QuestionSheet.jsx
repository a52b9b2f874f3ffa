import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EXAM_LIMITS, OPTION_LETTERS } from "../../../rules/examLimits.js";
import { color, outlined, radius, size, space } from "../../constants/tokens";
import { Column, Heading, Picture, Row, Tap, TextBox } from "../kit";
import { RichText } from "./RichText";

const OPTION_IMAGE_HEIGHT = 140;

/** The passage, words and image of a question. `onZoom(url)` makes the image pressable. */
export function QuestionStem({ question, onZoom }) {
  const { t } = useTranslation();
  const { passage, text, imageUrl } = question;
  const picture = imageUrl ? <Picture url={imageUrl} label={t("questions.image")} /> : null;
  return (
    <Column>
      {passage ? (
        <View style={styles.passage}>
          <RichText text={passage} />
        </View>
      ) : null}
      {text ? <RichText text={text} /> : null}
      {picture && onZoom ? (
        <Tap aria-label={t("questions.zoom")} onPress={() => onZoom(imageUrl)}>
          {picture}
        </Tap>
      ) : (
        picture
      )}
    </Column>
  );
}

/** One option. Without `onPress` it is only shown. `mark` stands at its right. */
export function OptionRow({ question, index, isChosen, onPress, mark }) {
  const Frame = onPress ? Tap : View;
  const imageUrl = question.optionImageUrls?.[index];
  return (
    <Frame
      style={[styles.option, isChosen && styles.chosen]}
      {...(onPress && { role: "radio", "aria-checked": isChosen, onPress })}
    >
      <View style={[styles.letter, isChosen && styles.chosenLetter]}>
        <Heading tone={isChosen ? "light" : "info"}>{OPTION_LETTERS[index]}</Heading>
      </View>
      <Column grow gap="xs">
        {question.options[index] ? (
          <Row>
            <RichText text={question.options[index]} />
          </Row>
        ) : null}
        {imageUrl ? <Picture url={imageUrl} maxHeight={OPTION_IMAGE_HEIGHT} /> : null}
      </Column>
      {mark}
    </Frame>
  );
}

/** A question as a student sees it, in the runner and in every preview. `onAnswer` gets `{ choiceIndex }` or `{ text }`. */
export function QuestionSheet({ question, answer, onAnswer, onZoom, essayProps }) {
  const { t } = useTranslation();
  return (
    <Column>
      <QuestionStem question={question} onZoom={onZoom} />
      {question.kind === "essay" ? (
        <TextBox
          label={t("questions.yourAnswer")}
          placeholder={t("questions.yourAnswer")}
          lines={7}
          maxLength={EXAM_LIMITS.essayLength}
          value={answer?.text ?? ""}
          editable={Boolean(onAnswer)}
          onChangeText={(text) => onAnswer({ text })}
          {...essayProps}
        />
      ) : (
        <Column
          gap="sm"
          role={onAnswer && "radiogroup"}
          aria-label={onAnswer && t("questions.yourAnswer")}
        >
          {question.options.map((_, index) => (
            <OptionRow
              key={index}
              question={question}
              index={index}
              isChosen={answer?.choiceIndex === index}
              onPress={onAnswer && (() => onAnswer({ choiceIndex: index }))}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  passage: {
    padding: space.md,
    backgroundColor: color.paper,
    borderLeftWidth: space.xs,
    borderColor: color.sky,
  },
  option: {
    ...outlined,
    minHeight: size.control,
    borderRadius: radius.md,
    padding: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm + space.xs,
    backgroundColor: color.paper,
  },
  chosen: { backgroundColor: color.navyTint },
  letter: {
    ...outlined,
    minWidth: space.xl,
    minHeight: space.xl,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  chosenLetter: { backgroundColor: color.navy },
});
