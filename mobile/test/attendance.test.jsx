import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { ImageManipulator } from "expo-image-manipulator";
import { openSettings } from "expo-linking";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { HOUR } from "../../rules/schoolTime.js";
import { get } from "../services/api/client";
import { openApp, signInAs, withRealSchool } from "./support/app";
import { detectFaces } from "./support/gateDevice";

jest.mock("expo-camera", () => require("./support/gateDevice").camera);
jest.mock("expo-location", () => require("./support/gateDevice").location);
jest.mock("expo-image-manipulator", () => require("./support/gateDevice").manipulator);
jest.mock(
  "@infinitered/react-native-mlkit-face-detection",
  () => require("./support/gateDevice").mlKit,
);
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));
jest.mock("../services/localFiles", () => ({
  ...jest.requireActual("../services/localFiles"),
  formPartOf: require("./support/gateDevice").readPhoto,
}));

const school = withRealSchool({ live: false });
const GATE = { name: "Gerbang", lat: -5.1477, lng: 119.4327 };
const fix = (accuracy, mocked) => ({
  coords: { latitude: GATE.lat, longitude: GATE.lng, accuracy },
  mocked,
});

let gate;
beforeAll(async () => {
  gate = await school.call("admin", "post", "/attendance/locations", GATE);
  await school.advance(23 * HOUR);
});
beforeEach(() => getCurrentPositionAsync.mockReset().mockResolvedValue(fix(10)));

const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

async function openScanner(person) {
  await signInAs(school[person]);
  await school.call(person, "put", "/attendance/face", { consent: "agreed" });
  await openApp("/attendance/scan?direction=in");
}

async function show(data) {
  await waitFor(() =>
    expect(screen.getByTestId("back camera").props.onBarcodeScanned).toBeDefined(),
  );
  fireEvent(screen.getByTestId("back camera"), "barcodeScanned", { data });
}

const scanGate = async () =>
  show((await school.call("admin", "get", `/attendance/locations/${gate.id}/code`)).code);

test.each([
  ["Camera", Camera.requestCameraPermissionsAsync],
  ["Location", requestForegroundPermissionsAsync],
])("Acceptance 11: Denied camera permission, and its like: %s", async (name, request) => {
  request.mockResolvedValueOnce({ status: "denied" });
  openSettings.mockClear();
  await openScanner("staff");
  expect(await screen.findByText(`${name} access is needed`)).toBeOnTheScreen();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  await press("Try again");
  expect(await screen.findByTestId("back camera")).toBeOnTheScreen();
});

test("Acceptance 6: Check-in on time, after a coarse first fix, a stray code and two faces", async () => {
  getCurrentPositionAsync.mockResolvedValueOnce(fix(120));
  await openScanner("staff");
  await show("https://sekolah.example");
  expect(await screen.findByText("That is not an attendance code")).toBeOnTheScreen();
  await scanGate();
  await screen.findByTestId("front camera");

  detectFaces.mockResolvedValueOnce({ faces: [{}, {}] });
  await press("Take the photo");
  expect(await screen.findByText("Face not detected, retake")).toBeOnTheScreen();
  await press("Take the photo");
  expect(await screen.findByText("Recorded 07:00")).toBeOnTheScreen();
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 1600 });
  expect((await get("/attendance/today")).record.status).toBe("on_time");
});

test("with GPS off it offers a retry, a broken detector blocks nobody, and a mocked fix is flagged", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await openScanner("teacher");
  await screen.findByText("No location found. Turn on GPS and try again");
  getCurrentPositionAsync.mockResolvedValue(fix(10, true));
  await press("Try again");
  await scanGate();

  detectFaces.mockResolvedValueOnce(undefined);
  await press("Take the photo");
  expect(await screen.findByText("The phone reported a mocked location")).toBeOnTheScreen();
  expect((await get("/attendance/today")).record.status).toBe("flagged");
});
