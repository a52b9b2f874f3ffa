import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { startGuard } from "../services/sitting/guard";
import { useSession } from "../stores/session";
import { useLatest } from "./useLatest";

// A browser on plain HTTP has no wake lock.
const ifOffered = (request) => request.catch(() => false);

/**
 * Guards the questions while `isOpen`. Gives `awayCause`, which is set while they must be hidden.
 * `hasLostClaim` tells a runner that another tab took over from one that the student left.
 */
export function useGuard(sitting, isOpen, hasLostClaim) {
  const [awayCause, setAwayCause] = useState();
  const guard = useRef();
  const isStillOpen = useLatest(() => isOpen && Boolean(useSession.getState().profile));

  useEffect(() => {
    if (!isOpen) return undefined;
    const started = (guard.current = startGuard(sitting, setAwayCause));
    return () => {
      setAwayCause(undefined);
      if (hasLostClaim()) started.abandon();
      else if (isStillOpen()) started.leave();
      else started.finish();
    };
  }, [sitting, isOpen, isStillOpen, hasLostClaim]);

  // A browser drops its wake lock whenever the page is hidden, so it is taken again on each return.
  useEffect(() => {
    if (awayCause) return void Keyboard.dismiss();
    ifOffered(activateKeepAwakeAsync("exam"));
    return () => void ifOffered(deactivateKeepAwake("exam"));
  }, [awayCause]);

  return { awayCause, comeBack: () => guard.current.comeBack() };
}
