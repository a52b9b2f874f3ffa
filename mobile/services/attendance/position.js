import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { MAX_ACCURACY_M } from "../../../rules/attendance/geofence.js";
import { SECOND } from "../../../rules/schoolTime.js";
import { translator } from "../../locales";

const SEEK_MS = 15 * SECOND;
const UNKNOWN_ACCURACY_M = 9999;

async function readOnce() {
  // A browser would otherwise answer with a position of any age.
  const { coords, mocked } = await getCurrentPositionAsync({
    accuracy: Accuracy.Highest,
    maximumAge: 0,
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    mocked: Boolean(mocked),
  };
}

/** The first reading that is accurate enough or, at the time-out, the latest. A first fix is often coarse. */
export async function seekPosition() {
  let reading;
  let isOver = false;
  let timer;
  async function refine() {
    while (!isOver) {
      reading = await readOnce();
      if (reading.accuracyM <= MAX_ACCURACY_M) return;
      await new Promise((resolve) => setTimeout(resolve, SECOND));
    }
  }
  const timeOut = new Promise((resolve) => (timer = setTimeout(resolve, SEEK_MS)));
  await Promise.race([Promise.allSettled([refine()]), timeOut]);
  isOver = true;
  clearTimeout(timer);
  if (!reading) throw new Error(translator.t("attendance.noPosition"));
  return reading;
}

export async function askForPosition() {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== "granted") throw new Error(translator.t("attendance.permissions.location.title"));
  return seekPosition();
}
