import { useLive } from "../../hooks/useLive";
import { refreshReads } from "../../services/queryCache";

/** Reads Curhat again when a thread changes: any thread, or only `threadId`. */
export function LiveCurhat({ threadId }) {
  const refetch = () => refreshReads("/curhat");
  const hear = (signal) => (!threadId || signal.threadId === threadId) && refetch();
  useLive({ events: { "curhat.message": hear, "curhat.updated": hear }, refetch });
  return null;
}
