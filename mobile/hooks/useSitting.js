import { onlineManager } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { SECOND } from "../../rules/schoolTime.js";
import { keepAppOnDevice } from "../services/offlineShell";
import { serverNow } from "../services/serverClock";
import { reportInterruption } from "../services/sitting/guard";
import { keepClock, recallClock } from "../services/sitting/keptClock";
import { standingOf } from "../services/sitting/standing";
import { useLive } from "./useLive";
import { useServerTime } from "./useServerTime";

const RETRY_MS = 4 * SECOND;
const FRESH_MS = 5 * SECOND;

/** False until what the device kept is back, and any interruption is accounted for. */
function useRestored(sitting) {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    async function open() {
      await Promise.all([recallClock(), sitting.restore()]);
      await reportInterruption(sitting);
      setRestored(true);
      const { attempt, isJustStarted } = sitting.store.getState();
      sitting.store.setState({ isJustStarted: false });
      if (!isJustStarted || serverNow() - Date.parse(attempt.serverTime) > FRESH_MS)
        sitting.refresh();
    }
    open();
    keepAppOnDevice();
  }, [sitting]);
  useEffect(() => (isRestored ? keepClock() : undefined), [isRestored]);
  return isRestored;
}

/** Opens a sitting, keeps it in step with the server, and gives where the student stands. */
export function useSitting(sitting) {
  const { attemptId, queue, refresh } = sitting;
  const isRestored = useRestored(sitting);
  const known = useStore(
    sitting.store,
    useShallow(({ attempt, paper, refusal }) => ({ attempt, paper, refusal })),
  );
  const unsent = useStore(
    queue.store,
    useShallow(() => queue.itemsOf(attemptId).filter(({ type }) => type !== "answer")),
  );
  const isOffline = useStore(queue.store, (state) => state.isOffline);
  const isTimeUp = useServerTime((now) => now >= Date.parse(known.attempt?.deadline));

  useLive({
    events: { "attempt.updated": ({ id }) => id === attemptId && refresh() },
    refetch: refresh,
  });
  useEffect(() => onlineManager.subscribe(refresh), [refresh]);

  const awaitsServer = isRestored && (isOffline || isTimeUp);
  useEffect(() => {
    if (!awaitsServer) return undefined;
    const timer = setInterval(() => sitting.isReading() || refresh(), RETRY_MS);
    return () => clearInterval(timer);
  }, [awaitsServer, sitting, refresh]);

  return useMemo(
    () =>
      isRestored
        ? { ...known, ...standingOf(known, unsent, isTimeUp), isOffline }
        : { phase: "loading" },
    [isRestored, known, unsent, isTimeUp, isOffline],
  );
}
