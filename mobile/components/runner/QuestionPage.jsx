import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { size, space, width } from "../../constants/tokens";
import { QuestionSheet } from "../questions/QuestionSheet";
import { Badge, Button, Heading, Row } from "../kit";
import { SaveStatus } from "./SaveStatus";

const SWIPE_DISTANCE = size.header;

/** One question. A sideways swipe calls `onStep` with 1 or −1, except while an essay is being typed. */
export function QuestionPage({ sitting, question, number, total, onAnswer, onStep, onZoom }) {
  const { t } = useTranslation();
  const answer = useStore(sitting.store, ({ answers }) => answers[question.id]);
  const [isTyping, setTyping] = useState(false);
  const swipe = Gesture.Pan()
    .withTestId("swipe")
    .enabled(!isTyping)
    .runOnJS(true)
    .activeOffsetX([-space.xl, space.xl])
    .failOffsetY([-space.md, space.md])
    .onEnd(({ translationX }, isWhole) => {
      if (isWhole && Math.abs(translationX) > SWIPE_DISTANCE) onStep(-Math.sign(translationX));
    });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={[styles.fill, styles.page]}>
          <Row between wrap>
            <Row>
              <Heading role="heading" aria-level={2} aria-live="polite">
                {t("runner.position", { number, total })}
              </Heading>
              <Badge label={t("questions.points", { count: question.points })} />
            </Row>
            <SaveStatus sitting={sitting} />
          </Row>
          <QuestionSheet
            question={question}
            answer={answer}
            onAnswer={onAnswer}
            onZoom={onZoom}
            essayProps={{
              contextMenuHidden: true,
              autoCorrect: false,
              spellCheck: false,
              onFocus: () => setTyping(true),
              onBlur: () => setTyping(false),
            }}
          />
          {answer?.choiceIndex == null ? null : (
            <Button
              small
              look="outlined"
              label={t("runner.clear")}
              onPress={() => onAnswer({ choiceIndex: null })}
              style={styles.clear}
            />
          )}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: {
    width: "100%",
    maxWidth: width.reading,
    alignSelf: "center",
    padding: space.md,
    gap: space.md,
  },
  clear: { alignSelf: "flex-start", borderColor: "transparent" },
});
