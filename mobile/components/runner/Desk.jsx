import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { color, size, space } from "../../constants/tokens";
import { useKeys } from "../../hooks/useKeys";
import { useLatest } from "../../hooks/useLatest";
import { usePaperImages } from "../../hooks/usePaperImages";
import { useTabLoop } from "../../hooks/useTabLoop";
import { useWide } from "../../hooks/useWide";
import { feelTap, tell } from "../../services/feedback";
import { Button, ButtonRow, Detail, Dialog, Heading } from "../kit";
import { usePaperTypesetting } from "../questions/useTypesetting";
import { ImageZoom } from "./ImageZoom";
import { Navigator } from "./Navigator";
import { QuestionPage } from "./QuestionPage";
import { StepBar } from "./StepBar";
import { SubmitDialog } from "./SubmitDialog";

const STEP_KEYS = { ArrowLeft: -1, ArrowRight: 1 };

/** Android's back button never leaves the exam. */
function useBackButton(onPress) {
  const hear = useLatest(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => (hear(), true));
    return () => subscription.remove();
  }, [hear]);
}

/** The open questions, with all that is needed to answer them. `isHidden` keeps their place but shows none. */
export function Desk({ sitting, paper, isHidden }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const { questions } = paper;
  const position = useStore(sitting.store, (state) => state.position);
  const question = questions[position];
  const isUnsure = useStore(sitting.store, ({ answers }) => Boolean(answers[question.id]?.unsure));
  const imagesLeft = usePaperImages(sitting.attemptId, questions);
  usePaperTypesetting(paper);
  const [overlay, setOverlay] = useState();
  const close = () => setOverlay(undefined);

  function open(shown) {
    Keyboard.dismiss();
    setOverlay(shown);
  }
  function answer(changes) {
    if (!("text" in changes)) feelTap();
    sitting.answer(question.id, changes);
  }
  const step = (by) => sitting.goTo(position + by);
  const toggleUnsure = () => answer({ unsure: !isUnsure });
  const finish = () => open({ submit: true });
  const pick = useCallback(
    (index) => {
      sitting.goTo(index);
      setOverlay(undefined);
    },
    [sitting],
  );

  useBackButton(() => (overlay ? close() : tell(t("runner.cannotLeave"))));
  useTabLoop();
  useKeys((key) => {
    if (key === "Escape") close();
    if (overlay || isHidden) return;
    const choiceIndex = [...OPTION_LETTERS].indexOf(key.toUpperCase());
    if (choiceIndex in question.options) answer({ choiceIndex });
    if (key.toUpperCase() === "R") toggleUnsure();
    if (key in STEP_KEYS) step(STEP_KEYS[key]);
  });

  const navigator = <Navigator sitting={sitting} questions={questions} onPick={pick} />;
  return (
    <View style={[styles.fill, isHidden && styles.hidden]}>
      <View style={styles.columns} inert={Boolean(overlay)} aria-hidden={Boolean(overlay)}>
        <View role="main" style={styles.fill}>
          <QuestionPage
            key={question.id}
            sitting={sitting}
            question={question}
            number={position + 1}
            total={questions.length}
            onAnswer={answer}
            onStep={step}
            onZoom={(zoomUrl) => open({ zoomUrl })}
          />
          {imagesLeft ? (
            <Detail center>{t("runner.imagesLeft", { number: imagesLeft })}</Detail>
          ) : null}
          <StepBar
            isFirst={position === 0}
            isLast={position === questions.length - 1}
            isUnsure={isUnsure}
            onStep={step}
            onToggleUnsure={toggleUnsure}
            onNavigator={isWide ? undefined : () => open({ navigator: true })}
            onFinish={finish}
          />
        </View>
        {isWide ? (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            <Heading>{t("runner.navigator")}</Heading>
            {navigator}
            <Button look="outlined" label={t("runner.finishAndSubmit")} onPress={finish} />
            {Platform.OS === "web" ? <Detail>{t("runner.keys")}</Detail> : null}
          </ScrollView>
        ) : null}
      </View>
      {overlay?.navigator ? (
        <Dialog inView title={t("runner.navigator")}>
          {navigator}
          <ButtonRow>
            <Button look="outlined" label={t("common.close")} onPress={close} />
            <Button label={t("runner.finish")} onPress={finish} />
          </ButtonRow>
        </Dialog>
      ) : null}
      {overlay?.submit ? (
        <SubmitDialog sitting={sitting} questions={questions} onClose={close} />
      ) : null}
      {overlay?.zoomUrl ? <ImageZoom url={overlay.zoomUrl} onClose={close} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
  columns: { flex: 1, flexDirection: "row" },
  side: {
    flexGrow: 0,
    width: 5 * (size.control + space.sm) + space.xl + space.md,
    borderLeftWidth: size.outline,
    borderColor: color.navy,
  },
  sideContent: { padding: space.md, gap: space.md },
});
