import CameraOff from "lucide-react-native/icons/camera-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { openSettings } from "../../../services/attendance/appSettings";
import { Button } from "../../kit";
import { Verdict } from "./FlowPage";

const ICONS = { camera: CameraOff, location: MapPinOff };

export function PermissionHelp({ missing, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Verdict
        icon={ICONS[missing]}
        tone="warn"
        title={t(`attendance.permissions.${missing}.title`)}
        message={t(`attendance.permissions.${missing}.why`)}
      />
      <Button label={t("attendance.permissions.openSettings")} onPress={openSettings} />
      <Button look="outlined" label={t("common.retry")} onPress={onRetry} />
    </>
  );
}
