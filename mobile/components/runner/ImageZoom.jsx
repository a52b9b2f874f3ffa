import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { color, size, space } from "../../constants/tokens";
import { useKeys } from "../../hooks/useKeys";
import { IconButton, Picture, Row } from "../kit";

const MAX_SCALE = 6;
const STEP = 1.5;
const ARROWS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };

/** An image over the whole runner, to pinch and drag. It is no Modal, which would take the app's focus. */
export function ImageZoom({ url, onClose }) {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function move(factor, dx = 0, dy = 0) {
    "worklet";
    const { scale: before, x, y } = view.get();
    const scale = clamp(before * factor, 1, MAX_SCALE);
    const within = (offset, length) =>
      clamp(offset, (length * (1 - scale)) / 2, (length * (scale - 1)) / 2);
    view.set({
      scale,
      x: within((x * scale) / before + dx, frame.get().width),
      y: within((y * scale) / before + dy, frame.get().height),
    });
  }

  useKeys((key) => ARROWS[key] && move(1, ...ARROWS[key].map((way) => way * size.control)));
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [view]);

  return (
    <View role="dialog" aria-modal aria-label={t("questions.image")} style={styles.cover}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[styles.fill, placed]}>
            <Picture
              url={url}
              label={t("questions.image")}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="lg" style={styles.buttons}>
        <IconButton label={t("runner.zoomOut")} icon={ZoomOut} onPress={() => move(1 / STEP)} />
        <IconButton label={t("runner.zoomIn")} icon={ZoomIn} onPress={() => move(STEP)} />
        <IconButton label={t("common.close")} icon={X} onPress={onClose} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: color.cream },
  frame: { flex: 1, overflow: "hidden", backgroundColor: color.white },
  fill: { width: "100%", height: "100%" },
  buttons: {
    justifyContent: "center",
    padding: space.sm,
    borderTopWidth: size.outline,
    borderColor: color.navy,
  },
});
