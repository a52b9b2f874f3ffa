import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { SECOND } from "../../rules/schoolTime.js";
import { useLatest } from "./useLatest";
import { useServerTime } from "./useServerTime";
import { socket } from "../services/socket";

// The device's idea of the server's time is a moment out, and must not ask too early.
const MARGIN_MS = SECOND;

/** While the page is in view, reads `exams` again on return, when one opens or closes, and on a teacher's action. */
export function useExamsInStep(exams, refetch) {
  const moments = (exams ?? []).flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]);
  const passed = useServerTime(
    (now) => moments.filter((moment) => Date.parse(moment) + MARGIN_MS <= now).length,
  );
  const stage = exams && `${passed}/${moments.length}`;
  const readAgain = useLatest(() => refetch({ cancelRefetch: false }));
  const hasLoaded = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLoaded.current) readAgain();
      hasLoaded.current = Boolean(stage);
      socket.on("attempt.updated", readAgain);
      return () => void socket.off("attempt.updated", readAgain);
    }, [stage, readAgain]),
  );
}
