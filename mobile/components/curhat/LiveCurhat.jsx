import { refreshReads } from "../../services/queryCache";
import { LiveWhileInView } from "../conversation/LiveWhileInView";

/** Reads Curhat again when a thread changes: any thread, or only `threadId`. */
export function LiveCurhat({ threadId }) {
  const refetch = () => refreshReads("/curhat");
  const hear = (signal) => (!threadId || signal.threadId === threadId) && refetch();
  return (
    <LiveWhileInView
      events={{ "curhat.message": hear, "curhat.updated": hear }}
      refetch={refetch}
    />
  );
}
