import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { SECOND } from "../../../rules/schoolTime.js";
import { font, radius, size, space, textSize, tone as tones } from "../../constants/tokens";
import { useServerTime } from "../../hooks/useServerTime";
import { feelWarning } from "../../services/feedback";
import { Body } from "../kit";

const WARN_S = 300;
const URGENT_S = 60;

const twoDigits = (value) => String(Math.floor(value)).padStart(2, "0");

/** Minutes run past 59, so that it starts at the very duration that the intro gave. */
const clockFace = (seconds) => `${twoDigits(seconds / 60)}:${twoDigits(seconds % 60)}`;

function toneAt(seconds) {
  if (seconds <= URGENT_S) return "bad";
  return seconds <= WARN_S ? "warn" : "info";
}

/** The only part of the runner that renders every second. */
export function Countdown({ attempt }) {
  const { t } = useTranslation();
  const deadline = Date.parse(attempt.deadline);
  const whole = (deadline - Date.parse(attempt.startedAt)) / SECOND;
  const seconds = useServerTime((now) => Math.max(0, Math.ceil((deadline - now) / SECOND)));
  const tone = toneAt(seconds);
  const share = useSharedValue(1);
  const scale = useSharedValue(1);

  // In whole hundredths, so that a cheap phone is not animating all through the exam.
  const percentLeft = Math.min(100, Math.ceil((seconds / whole) * 100));
  useEffect(() => share.set(withTiming(percentLeft / 100)), [percentLeft, share]);
  useEffect(() => {
    if (seconds && seconds <= URGENT_S)
      scale.set(withSequence(withTiming(1.08, { duration: 120 }), withTiming(1)));
  }, [seconds, scale]);
  useEffect(() => {
    if (tone !== "info") feelWarning();
  }, [tone]);

  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  const drain = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }), [share]);
  const { text, ground } = tones[tone];
  return (
    <Animated.View style={[styles.frame, { borderColor: text, backgroundColor: ground }, pulse]}>
      <Body
        role="timer"
        aria-label={`${t("runner.timeLeft")} ${clockFace(seconds)}`}
        center
        tone={tone}
        style={styles.digits}
      >
        {clockFace(seconds)}
      </Body>
      <Animated.View style={[styles.bar, { backgroundColor: text }, drain]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: size.outline, borderRadius: radius.sm, overflow: "hidden" },
  digits: {
    fontFamily: font.bold,
    fontSize: textSize.lg,
    lineHeight: textSize.xxl,
    fontVariant: ["tabular-nums"],
    paddingHorizontal: space.sm + space.xs,
  },
  bar: { height: space.xs },
});
