import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { color } from "../../../constants/tokens";
import { passesFaceCheck } from "../../../services/attendance/faceCheck";
import { lastingUriOf } from "../../../services/attendance/lastingPhoto";
import { feelWarning } from "../../../services/feedback";
import { formatTime } from "../../../services/formats";
import { compressImage } from "../../../services/pickers";
import { Button, Detail, Notice } from "../../kit";
import { CameraFrame } from "./CameraFrame";
import { Prompt } from "./FlowPage";

const OVAL = "M45 190a105 140 0 1 0 210 0a105 140 0 1 0-210 0z";

const OvalGuide = () => (
  <Svg viewBox="0 0 300 400" preserveAspectRatio="xMidYMid slice" style={styles.guide} aria-hidden>
    <Path d={`M0 0h300v400h-300z${OVAL}`} fill={color.scrim} fillRule="evenodd" />
    <Path d={OVAL} fill="none" stroke={color.cream} strokeWidth={4} />
  </Svg>
);

/** The photo can only come from the front camera: there is no way to a gallery here. */
export function SelfieStep({ scan, onPhoto }) {
  const { t } = useTranslation();
  const camera = useRef();
  const [isReady, setReady] = useState(false);
  const shot = useMutation({
    async mutationFn() {
      const uri = await compressImage(
        await camera.current.takePictureAsync({ shutterSound: false }),
      );
      return (await passesFaceCheck(uri)) ? lastingUriOf(uri) : null;
    },
    onSuccess: (uri) => (uri ? onPhoto(uri) : feelWarning()),
  });
  return (
    <>
      <Prompt>{t("attendance.selfiePrompt")}</Prompt>
      <CameraFrame
        aspectRatio={3 / 4}
        ref={camera}
        facing="front"
        onCameraReady={() => setReady(true)}
      >
        <OvalGuide />
      </CameraFrame>
      {shot.data === null ? <Notice tone="bad" message={t("attendance.noFace")} /> : null}
      {shot.isError ? <Notice tone="bad" message={t("attendance.photoFailed")} /> : null}
      <Button
        icon={Camera}
        label={t("attendance.takePhoto")}
        disabled={!isReady}
        busy={shot.isPending}
        onPress={shot.mutate}
      />
      <Detail center>
        {t("attendance.scannedAt", { time: formatTime(scan.scannedAt), place: scan.locationName })}
      </Detail>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { ...StyleSheet.absoluteFillObject, width: "100%", height: "100%" },
});
