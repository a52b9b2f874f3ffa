import { RNMLKitFaceDetector } from "@infinitered/react-native-mlkit-face-detection";

export async function loadFaceCounter() {
  // A face narrower than this share of the photo is a passer-by's.
  const detector = new RNMLKitFaceDetector({ performanceMode: "accurate", minFaceSize: 0.2 }, true);
  await detector.initialize();
  return async function countFaces(uri) {
    const result = await detector.detectFaces(uri);
    if (!result) throw new Error("The face detector did not run");
    return result.faces.length;
  };
}
