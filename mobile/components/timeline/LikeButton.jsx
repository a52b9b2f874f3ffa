import Heart from "lucide-react-native/icons/heart";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { color, size } from "../../constants/tokens";
import { useLike } from "../../hooks/useLike";
import { Beat } from "./Beat";
import { Counter } from "./Counter";

export function LikeButton({ post }) {
  const { t } = useTranslation();
  const { liked, likeCount, toggle } = useLike(post);
  const [beats, setBeats] = useState(0);
  function press() {
    if (!liked) setBeats(beats + 1);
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
      <Beat count={beats}>
        <Heart
          color={liked ? color.red : color.navy}
          fill={liked ? color.red : "none"}
          size={size.icon}
          aria-hidden
        />
      </Beat>
    </Counter>
  );
}
