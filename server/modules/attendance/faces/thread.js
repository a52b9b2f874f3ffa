// The worker thread that holds the models. It answers each photo's pixels with the face in it.
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { parentPort } from "node:worker_threads";
import { CHIP_SIZE, chipTransformOf } from "./alignment.js";

const require = createRequire(import.meta.url);
const inPackage = (name, file) => path.join(path.dirname(require.resolve(name)), "..", file);

const tf = require("@tensorflow/tfjs");
const { Human } = require(inPackage("@vladmandic/human", "dist/human.node-wasm.js"));
const { nets } = require("@vladmandic/face-api/dist/face-api.node-wasm.js");

const PACKAGED = "file:///packaged/";
// A colleague passing behind is much smaller than the person holding the phone.
const BYSTANDER_SHARE = 0.5;
const OFF = { enabled: false };

// Human would fetch its models over HTTP. This reads them from its package.
tf.io.registerLoadRouter((url) => {
  if (!url.startsWith(PACKAGED)) return null;
  const read = (name) => readFile(inPackage("@vladmandic/human", `models/${name}`));
  const load = async () =>
    tf.io.getModelArtifactsForJSON(
      JSON.parse(await read(url.slice(PACKAGED.length))),
      async ([{ weights, paths }]) => [weights, new Uint8Array(await read(paths[0])).buffer],
    );
  return { load };
});

const human = new Human({
  backend: "wasm",
  wasmPath: inPackage("@tensorflow/tfjs-backend-wasm", "dist/"),
  modelBasePath: PACKAGED,
  // Photos are unrelated, so nothing may carry over from one to the next.
  cacheSensitivity: 0,
  face: {
    detector: { maxDetected: 4, rotation: false },
    iris: OFF,
    emotion: OFF,
    description: OFF,
  },
  filter: OFF,
  body: OFF,
  hand: OFF,
  gesture: OFF,
});
await human.load();
await nets.faceRecognitionNet.loadFromDisk(inPackage("@vladmandic/face-api", "model"));

async function describe(image) {
  const { face: faces, error } = await human.detect(image);
  if (error) throw new Error(error);
  const widthOf = (face) => face.box[2];
  const [main, second] = faces
    .filter(({ mesh }) => mesh.length)
    .sort((a, b) => widthOf(b) - widthOf(a));
  if (!main || (second && widthOf(second) > widthOf(main) * BYSTANDER_SHARE)) return null;
  const chip = tf.tidy(() =>
    tf.image.transform(
      image,
      tf.tensor2d([chipTransformOf(main.mesh)]),
      "bilinear",
      "constant",
      0,
      [CHIP_SIZE, CHIP_SIZE],
    ),
  );
  return [
    ...(await nets.faceRecognitionNet.computeFaceDescriptor(chip).finally(() => chip.dispose())),
  ];
}

parentPort.on("message", async ({ pixels, side }) => {
  const image = tf.tensor4d(Float32Array.from(pixels), [1, side, side, 3]);
  parentPort.postMessage(await describe(image).finally(() => image.dispose()));
});
