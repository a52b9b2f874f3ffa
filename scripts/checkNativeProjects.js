// Generates the Android and iOS projects, checks what they ask of a phone, and removes them again.
import assert from "node:assert/strict";
import { existsSync, readFileSync, rmSync } from "node:fs";
import { expo } from "./expo.js";

const PROJECTS = ["mobile/android", "mobile/ios"];
const IOS = "mobile/ios/PortalSekolah";
const REASONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const read = (file) => readFileSync(file, "utf8");
const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

function checkAndroid() {
  const manifest = read("mobile/android/app/src/main/AndroidManifest.xml");
  assert.deepEqual(allIn(manifest, /permission\.(\w+)"\/>/g), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
  // Libraries add these when the app is compiled, unless they are struck out here.
  assert.deepEqual(allIn(manifest, /permission\.(\w+)" tools:node="remove"/g), [
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  // A backup would copy the device's id, and with it a running exam, to another phone.
  assert.match(manifest, /allowBackup="false"/);
  assert.match(read("mobile/android/app/build.gradle"), /applicationId 'id\.sch\.portalsekolah'/);
}

function checkIos() {
  const plist = read(`${IOS}/Info.plist`);
  // The development launcher's local-network entry is its own, and is for debug builds.
  const asked = allIn(plist, /<key>(\w+UsageDescription)</g).filter(
    (key) => !key.includes("LocalNetwork"),
  );
  assert.deepEqual(asked, REASONS);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(
    read(`${IOS}/PortalSekolah.entitlements`),
    /webcredentials:portal\.sekolah\.example/,
  );
  for (const language of ["id", "en"]) {
    assert.deepEqual(
      allIn(
        read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`),
        /(\w+UsageDescription)/g,
      ),
      REASONS,
    );
  }
}

assert(
  !PROJECTS.some(existsSync),
  `Move ${PROJECTS.join(" and ")} away first: this check removes them.`,
);
try {
  expo(["prebuild", "--no-install"], { EXPO_PUBLIC_API_URL: "https://portal.sekolah.example" });
  checkAndroid();
  checkIos();
  console.log("The Android manifest and the iOS plist ask for only what is used.");
} finally {
  for (const project of PROJECTS) rmSync(project, { recursive: true, force: true });
}
