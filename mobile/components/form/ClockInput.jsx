import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { color } from "../../constants/tokens";
import { formatDate, inSchoolTime } from "../../services/formats";
import { serverNow } from "../../services/serverClock";
import { Body, Button, Dialog, Tap } from "../kit";
import { inputFrame } from "../kit/TextBox";

const FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** A date as YYYY-MM-DD or a time as HH:MM. It is a wall clock's reading, so the device's zone plays no part. */
export function ClockInput({ mode, label, value, onChange, isInvalid, disabled }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const current = value || inSchoolTime(serverNow()).format(FORMATS[mode]);
  // Android shows a dialog of its own. On iOS the wheels go in ours.
  const isWheels = Platform.OS === "ios";

  function pick(event, picked) {
    if (!isWheels) close();
    if (event.type === "set") onChange(moment(picked).format(FORMATS[mode]));
  }
  function accept() {
    onChange(current);
    close();
  }

  const picker = (
    <DateTimePicker
      mode={mode}
      is24Hour
      locale={i18n.language}
      display={isWheels ? "spinner" : "default"}
      value={moment(current, FORMATS[mode]).toDate()}
      onChange={pick}
    />
  );
  return (
    <>
      <Tap
        aria-label={label}
        aria-valuetext={value ?? ""}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        <Body>{(value && mode === "date" ? formatDate(value) : value) || t("common.choose")}</Body>
      </Tap>
      {isOpen && !isWheels ? picker : null}
      {isOpen && isWheels ? (
        <Dialog title={label} onClose={close}>
          {picker}
          <Button label={t("common.save")} onPress={accept} />
        </Dialog>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...inputFrame, justifyContent: "center" },
  invalid: { borderColor: color.red },
});
