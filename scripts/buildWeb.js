// Builds the web app into dist/web, unless it is already built from these sources.
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { expo } from "./expo.js";
import { digestOf, isStamped, stamp } from "./stamps.js";

const OUTPUT = path.resolve("dist/web");
const STAMP = "dist/.built";
const NOT_SOURCE = /(^|[\\/])(node_modules|test|android|ios|\.expo)[\\/]/;
const COMPRESSIBLE = /\.(js|css|html|svg|ttf|wasm|json)$/;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile())
    .sort();

/** Done once here, so that the server spends no CPU on it when a whole school opens the app. */
async function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  writeFileSync(
    `${file}.br`,
    await promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: file.endsWith(".js") ? 11 : 9 },
    }),
  );
}

const sources = ["mobile", "rules", "scripts"]
  .flatMap(filesIn)
  .filter((file) => !NOT_SOURCE.test(file));
const digest = digestOf([...sources, "package-lock.json"]);

if (!isStamped(STAMP, digest)) {
  console.log("Building the web app.");
  rmSync(STAMP, { force: true });
  // The web app always talks to the server that serves it.
  expo(["export", "--platform", "web", "--output-dir", OUTPUT], { EXPO_PUBLIC_API_URL: "" });
  await Promise.all(
    filesIn(OUTPUT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
  stamp(STAMP, digest);
}
