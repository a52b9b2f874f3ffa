import { getIn, useFormikContext } from "formik";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dateOf, instantOf, timeOf } from "../../../rules/schoolTime.js";
import { size, space } from "../../constants/tokens";
import { schoolZone, zoneLabel } from "../../services/formats";
import { Chips, Column, IconButton, Row, TextBox } from "../kit";
import { Check } from "./Check";
import { ClockInput } from "./ClockInput";
import { Field } from "./Field";
import { NumberBox } from "./NumberBox";
import { Select } from "./Select";

/** Ties a control that takes `label`, `value` and `onChange` to the form's value called `name`. */
export function bound(Control, { labelsItself = false } = {}) {
  return function BoundField({ name, label, hint, onNavy, grow, ...control }) {
    const { values, errors, setFieldValue } = useFormikContext();
    const error = [getIn(errors, name)].flat().find((message) => typeof message === "string");
    return (
      <Field
        label={labelsItself ? undefined : label}
        hint={hint}
        error={error}
        onNavy={onNavy}
        grow={grow}
      >
        <Control
          label={label}
          value={getIn(values, name)}
          onChange={(value) => setFieldValue(name, value)}
          isInvalid={Boolean(error)}
          {...control}
        />
      </Field>
    );
  };
}

/** With `submits`, Enter sends the form. */
function TextControl({ value, onChange, submits, ...box }) {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <TextBox
      value={value ?? ""}
      onChangeText={onChange}
      onSubmitEditing={submits && !isSubmitting ? submitForm : undefined}
      {...box}
    />
  );
}

function PasscodeControl(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <View style={styles.passcode}>
      <TextControl
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.beforeEye}
        {...props}
      />
      <IconButton
        label={t(isShown ? "common.hidePasscode" : "common.showPasscode")}
        icon={isShown ? EyeOff : Eye}
        onPress={() => setShown(!isShown)}
        style={styles.eye}
      />
    </View>
  );
}

/** An ISO instant, chosen as a date and a time in the school's zone. */
function DateTimeControl({ label, value, onChange, ...input }) {
  const { t } = useTranslation();
  const [date, time] = [dateOf, timeOf].map((partOf) => partOf(Date.parse(value), schoolZone()));
  const change = (newDate, newTime) =>
    onChange(new Date(instantOf(newDate, newTime, schoolZone())).toISOString());
  return (
    <Row>
      <Column style={styles.date}>
        <ClockInput
          mode="date"
          label={`${label}: ${t("common.date")}`}
          value={date}
          onChange={(next) => change(next, time)}
          {...input}
        />
      </Column>
      <Column style={styles.time}>
        <ClockInput
          mode="time"
          label={`${label}: ${t("common.time")} ${zoneLabel()}`}
          value={time}
          onChange={(next) => change(date, next)}
          {...input}
        />
      </Column>
    </Row>
  );
}

export const TextField = bound(TextControl);
export const PasscodeField = bound(PasscodeControl);
export const NumberField = bound(NumberBox);
export const SelectField = bound(Select);
export const ChipsField = bound(Chips);
export const CheckField = bound(Check, { labelsItself: true });
export const DateField = bound((props) => <ClockInput mode="date" {...props} />);
export const TimeField = bound((props) => <ClockInput mode="time" {...props} />);
export const DateTimeField = bound(DateTimeControl);

const styles = StyleSheet.create({
  passcode: { justifyContent: "center" },
  beforeEye: { paddingRight: size.control },
  eye: { position: "absolute", right: space.xs },
  date: { flex: 5 },
  time: { flex: 4 },
});
