import { SECOND } from "../../../rules/schoolTime.js";
import { loadFaceCounter } from "./faceDetector";

const PATIENCE_MS = 20 * SECOND;

let loading;

/** Starts loading the detector. Call it early, so that it is ready by the time of the selfie. */
export const prepareFaceCheck = () =>
  (loading ??= loadFaceCounter().catch(() => {
    loading = undefined;
  }));

/**
 * Whether a photo may be sent. It may too when the detector cannot run or is still on its way over
 * weak Wi-Fi: this check only spares a flag, and the server looks for the face again.
 */
export async function passesFaceCheck(uri) {
  let timer;
  const gaveUp = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  const countFaces = await Promise.race([prepareFaceCheck(), gaveUp]);
  clearTimeout(timer);
  return (
    !countFaces ||
    countFaces(uri).then(
      (count) => count === 1,
      () => true,
    )
  );
}
