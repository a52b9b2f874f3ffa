// The phone's camera, GPS, image tools and face detector, for the attendance tests.
import { readFileSync } from "node:fs";
import path from "node:path";
import { createElement, useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

const granted = () => jest.fn(async () => ({ status: "granted" }));

function CameraView({ ref, facing, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///camera.jpg", width: 3000, height: 4000 }),
  }));
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  return createElement(View, { testID: `${facing} camera`, ...props });
}

export const camera = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: granted(), getCameraPermissionsAsync: granted() },
};

export const location = {
  Accuracy: { Highest: 5 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: granted(),
  getForegroundPermissionsAsync: granted(),
};

const image = {
  resize: jest.fn(),
  renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///selfie.jpg" }) }),
};
export const manipulator = {
  ImageManipulator: { manipulate: () => image },
  SaveFormat: { JPEG: "jpeg" },
};

export const detectFaces = jest.fn(async () => ({ faces: [{}] }));
export const mlKit = {
  RNMLKitFaceDetector: class {
    initialize = async () => {};
    detectFaces = detectFaces;
  },
};

/** A phone's network layer reads an upload's file by its uri, which Node's cannot. */
export const readPhoto = async ({ name }) =>
  new File([readFileSync(path.join(__dirname, "../../assets/icon.png"))], name);
