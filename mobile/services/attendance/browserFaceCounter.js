import {
  detectAllFaces,
  nets,
  tf,
  TinyFaceDetectorOptions,
} from "@vladmandic/face-api/dist/face-api.esm.js";
import manifest from "@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json";
import { Asset } from "expo-asset";

// A selfie's face fills the frame, and this detector finds large faces best in a small input.
const OPTIONS = new TinyFaceDetectorOptions({ inputSize: 160 });

const uriOf = (asset) => Asset.fromModule(asset).uri;

tf.setWasmPaths({
  "tfjs-backend-wasm.wasm": uriOf(
    require("@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm"),
  ),
  "tfjs-backend-wasm-simd.wasm": uriOf(
    require("@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm"),
  ),
  "tfjs-backend-wasm-threaded-simd.wasm": uriOf(
    require("@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-threaded-simd.wasm"),
  ),
});

async function countFaces(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return (await detectAllFaces(image, OPTIONS)).length;
}

export async function load() {
  const weights = fetch(uriOf(require("@vladmandic/face-api/model/tiny_face_detector_model.bin")));
  const [response] = await Promise.all([weights, tf.setBackend("wasm")]);
  nets.tinyFaceDetector.loadFromWeightMap(
    tf.io.decodeWeights(await response.arrayBuffer(), manifest[0].weights),
  );
  return countFaces;
}
