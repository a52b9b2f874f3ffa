import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { withChanges } from "../../rules/monitoring.js";
import { SECOND } from "../../rules/schoolTime.js";
import { monitorOf } from "../services/api/proctoring";
import { queryClient, refreshReads } from "../services/queryCache";
import { serverNow } from "../services/serverClock";
import { useLive } from "./useLive";

const GATHER_MS = 300;
const TICK_MS = 3 * SECOND;
// No event tells of a server that died with students on it, or of a class list that changed.
const SAFETY_READ_MS = 30 * SECOND;

/** Calls `apply(news)` once for a burst of events. It waits out a read, whose reply could be the older. */
function useGatheredNews(queryKey, apply) {
  const pending = useRef();
  useEffect(() => () => clearTimeout(pending.current?.timer), []);

  function flush() {
    if (queryClient.isFetching({ queryKey })) {
      pending.current.timer = setTimeout(flush, GATHER_MS);
      return;
    }
    const news = pending.current;
    pending.current = undefined;
    apply(news);
  }

  return () => (pending.current ??= { changes: new Map(), timer: setTimeout(flush, GATHER_MS) });
}

/** An exam's board, kept current, and the server's time to judge "online" by. */
export function useMonitor(examId) {
  const options = monitorOf(examId, { refetchInterval: SAFETY_READ_MS });
  const query = useQuery(options);
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const readAgain = () => refreshReads(`/exams/${examId}/monitor`, "/attempts");
  const news = useGatheredNews(options.queryKey, ({ changes, needsRead }) => {
    const board = queryClient.getQueryData(options.queryKey);
    if (!board || queryClient.getQueryState(options.queryKey).error) return readAgain();
    const { students, isComplete } = withChanges(board.students, changes, serverNow());
    queryClient.setQueryData(options.queryKey, { ...board, students });
    if (needsRead || !isComplete) readAgain();
  });

  function note(change) {
    const { changes } = news();
    changes.set(change.id, { ...changes.get(change.id), ...change });
  }
  const ifOurs = (hear) => (event) => event.examId === examId && hear(event);
  const isLive = useLive({
    room: `exam:${examId}`,
    refetch: readAgain,
    events: {
      "attempt.updated": ifOurs(note),
      "presence.changed": ifOurs(({ attempts }) => attempts.forEach(note)),
      "monitor.changed": ifOurs(() => (news().needsRead = true)),
      // The new counts come with attempt.updated.
      "violation.added": ifOurs(({ attemptId, kind }) => {
        if (kind === "multi_device") news().needsRead = true;
        else refreshReads(`/attempts/${attemptId}`);
      }),
    },
  });

  return { query, isLive, now };
}
