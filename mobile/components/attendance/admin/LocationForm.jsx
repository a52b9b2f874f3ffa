import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useFormikContext } from "formik";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { MAX_ACCURACY_M } from "../../../../rules/attendance/geofence.js";
import { locationInput } from "../../../../rules/inputs/attendance.js";
import { locations } from "../../../services/api/attendanceAdmin";
import { askForPosition } from "../../../services/attendance/position";
import { goBack } from "../../../services/navigation";
import { CheckField, Form, NumberField, SubmitButton, TextField } from "../../form";
import { Button, Notice, Panel } from "../../kit";

const BLANK = { name: "", lat: null, lng: null, radiusM: 100, active: true };

// Six places are about a tenth of a metre.
const trimmed = (degrees) => Number(degrees.toFixed(6));

function PositionButton() {
  const { t } = useTranslation();
  const { setValues } = useFormikContext();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: askForPosition,
    onSuccess: ({ lat, lng }) =>
      setValues((values) => ({ ...values, lat: trimmed(lat), lng: trimmed(lng) })),
  });
  const accuracyM = Math.ceil(data?.accuracyM);
  const isWeak = accuracyM > MAX_ACCURACY_M;
  return (
    <>
      <Button
        look="outlined"
        icon={LocateFixed}
        label={t("attendanceAdmin.useMyPosition")}
        busy={isPending}
        onPress={mutate}
      />
      {error ? <Notice tone="bad" message={error.message} /> : null}
      {data ? (
        <Notice
          tone={isWeak ? "warn" : "good"}
          message={t(isWeak ? "attendance.faults.weak_signal" : "attendance.positionFound", {
            accuracyM,
          })}
        />
      ) : null}
    </>
  );
}

export function LocationForm({ location = BLANK }) {
  const { t } = useTranslation();
  function onSaved({ id }) {
    const page = `/admin/attendance/locations/${id}`;
    return location.id ? goBack(page) : router.replace(page);
  }
  return (
    <Form
      initialValues={location}
      schema={locationInput}
      onSubmit={(body) => locations.save(location.id, body)}
      onSaved={onSaved}
    >
      <Panel title={t("attendance.location")}>
        <TextField name="name" label={t("common.name")} maxLength={80} />
        <PositionButton />
        {/* The decimal keypad has no minus sign, which most of Indonesia needs. */}
        <NumberField
          name="lat"
          label={t("attendanceAdmin.latitude")}
          hint={t("attendanceAdmin.latitudeHint")}
          inputMode="text"
        />
        <NumberField name="lng" label={t("attendanceAdmin.longitude")} inputMode="text" />
        <NumberField
          name="radiusM"
          label={t("attendanceAdmin.radius")}
          hint={t("attendanceAdmin.radiusHint")}
        />
        <CheckField name="active" label={t("attendanceAdmin.inUse")} />
        <SubmitButton />
      </Panel>
    </Form>
  );
}
