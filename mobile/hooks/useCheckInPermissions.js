import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

const ASK = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  location: () => requestForegroundPermissionsAsync(),
};
const LOOK = {
  camera: () => Camera.getCameraPermissionsAsync(),
  location: () => getForegroundPermissionsAsync(),
};

async function firstMissing(checks) {
  for (const [name, check] of Object.entries(checks)) {
    const answer = await check().catch(() => undefined);
    if (answer?.status !== "granted") return name;
  }
  return null;
}

/** Asks for both. `missing` is undefined until answered, then "camera", "location" or null. */
export function useCheckInPermissions() {
  const [missing, setMissing] = useState();
  const ask = useCallback(() => firstMissing(ASK).then(setMissing), []);

  useEffect(() => {
    ask();
  }, [ask]);

  // Back from Settings. This only looks, since on Android asking is itself a trip out of the app.
  useEffect(() => {
    if (!missing) return undefined;
    const listener = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await firstMissing(LOOK)) !== missing) ask();
    });
    return () => listener.remove();
  }, [missing, ask]);

  return { missing, ask };
}
