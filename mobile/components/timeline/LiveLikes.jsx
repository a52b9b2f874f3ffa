import { useIsFocused } from "@react-navigation/native";
import { showLikes } from "../../hooks/useLike";
import { useLive } from "../../hooks/useLive";
import { refreshReads } from "../../services/queryCache";

function Listener() {
  useLive({
    room: "timeline",
    events: { "post.liked": showLikes },
    refetch: () => refreshReads("/posts"),
  });
  return null;
}

/** A tab stays mounted behind other pages, an exam included, where it should cost no traffic. */
export const LiveLikes = () => (useIsFocused() ? <Listener /> : null);
