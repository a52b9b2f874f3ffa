import { CameraView } from "expo-camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { color, space, width as widths } from "../../../constants/tokens";
import { Button, Notice } from "../../kit";

const FRAME = { borderWidth: 10, borderRadius: 50 };

/** A camera in the thick navy frame, as large as the screen allows. `children` lie over the picture. */
export function CameraFrame({ aspectRatio, children, ...camera }) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    const retry = (
      <Button small look="outlined" label={t("common.retry")} onPress={() => setFailed(false)} />
    );
    return <Notice tone="bad" message={t("attendance.cameraFailed")} action={retry} />;
  }
  const width = Math.min(
    Math.min(screen.width, widths.dialog) - 2 * space.md,
    screen.height * 0.52 * aspectRatio,
  );
  return (
    <View style={[styles.frame, { width, height: width / aspectRatio }]}>
      <CameraView style={styles.camera} onMountError={() => setFailed(true)} {...camera} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...FRAME,
    alignSelf: "center",
    overflow: "hidden",
    borderColor: color.navy,
    backgroundColor: color.ink,
  },
  camera: { flex: 1 },
});
