import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { color, size } from "../../constants/tokens";
import { useLike } from "../../hooks/useLike";
import { Counter } from "./Counter";

const BEAT = { duration: 120 };

export function LikeButton({ post }) {
  const { t } = useTranslation();
  const { liked, likeCount, toggle } = useLike(post);
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  function press() {
    if (!liked) scale.set(withSequence(withTiming(1.4, BEAT), withTiming(1, BEAT)));
    toggle();
  }
  return (
    <Counter
      role="checkbox"
      aria-checked={liked}
      label={t("timeline.likes", { count: likeCount })}
      count={likeCount}
      onPress={press}
    >
      <Animated.View style={beating}>
        <Heart
          color={liked ? color.red : color.navy}
          fill={liked ? color.red : "none"}
          size={size.icon}
          aria-hidden
        />
      </Animated.View>
    </Counter>
  );
}
