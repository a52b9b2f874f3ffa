import MonitorPlay from "lucide-react-native/icons/monitor-play";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useWrite } from "../../../hooks/useWrite";
import {
  linkDisplay,
  revokeDisplay,
  revokePrintedCode,
} from "../../../services/api/attendanceAdmin";
import { printCodeSheet } from "../../../services/attendance/printedSheet";
import { Badge, Button, ButtonRow, Detail, Panel, TextBox } from "../../kit";
import { useConfirmedWrite } from "../useConfirmedWrite";

export function DisplayPanel({ location: { id, displayUrl } }) {
  const { t } = useTranslation();
  const link = useWrite(linkDisplay);
  const revoke = useConfirmedWrite(() => revokeDisplay(id), {
    tone: "bad",
    action: t("attendanceAdmin.revokeLink"),
    message: t("attendanceAdmin.revokeLinkMessage"),
  });
  return (
    <Panel title={t("attendanceAdmin.display")}>
      <Detail>{t("attendanceAdmin.displayHint")}</Detail>
      {displayUrl ? (
        <>
          <TextBox
            label={t("attendanceAdmin.displayLink")}
            value={displayUrl}
            readOnly
            selectTextOnFocus
            lines={2}
          />
          <ButtonRow>
            <Button look="danger" {...revoke} />
            <Button
              icon={MonitorPlay}
              label={t("attendanceAdmin.openDisplay")}
              onPress={() => Linking.openURL(displayUrl)}
            />
          </ButtonRow>
        </>
      ) : (
        <Button
          icon={MonitorPlay}
          label={t("attendanceAdmin.makeLink")}
          busy={link.isPending}
          onPress={() => link.mutate(id)}
        />
      )}
    </Panel>
  );
}

export function PrintPanel({ location }) {
  const { t } = useTranslation();
  const print = useWrite(printCodeSheet);
  const revoke = useConfirmedWrite(() => revokePrintedCode(location.id), {
    tone: "bad",
    action: t("attendanceAdmin.revokeSheet"),
    message: t("attendanceAdmin.revokeSheetMessage"),
  });
  return (
    <Panel
      title={t("attendanceAdmin.sheet")}
      actions={location.isPrinted && <Badge tone="good" label={t("attendanceAdmin.sheetValid")} />}
    >
      <Detail>{t("attendanceAdmin.sheetHint")}</Detail>
      <ButtonRow>
        {location.isPrinted && <Button look="danger" {...revoke} />}
        <Button
          look="outlined"
          icon={Printer}
          label={t("attendanceAdmin.printSheet")}
          busy={print.isPending}
          onPress={() => print.mutate(location)}
        />
      </ButtonRow>
    </Panel>
  );
}
