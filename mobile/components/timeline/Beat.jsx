import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { BEAT } from "../../constants/beat";

/** Swells once whenever `count` rises. */
export function Beat({ count, children }) {
  const scale = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    const half = { duration: BEAT.ms / 2 };
    if (count) scale.set(withSequence(withTiming(BEAT.scale, half), withTiming(1, half)));
  }, [count, scale]);
  return <Animated.View style={swelling}>{children}</Animated.View>;
}
