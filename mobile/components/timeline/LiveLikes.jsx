import { showLikes } from "../../hooks/useLike";
import { refreshReads } from "../../services/queryCache";
import { LiveWhileInView } from "../conversation/LiveWhileInView";

export const LiveLikes = () => (
  <LiveWhileInView
    room="timeline"
    events={{ "post.liked": showLikes }}
    refetch={() => refreshReads("/posts")}
  />
);
