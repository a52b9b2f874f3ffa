import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { LocationForm } from "../../../../../../../components/attendance/admin/LocationForm";
import { Loaded, Screen } from "../../../../../../../components/kit";
import { locations } from "../../../../../../../services/api/attendanceAdmin";

export default function EditLocation() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isNew = id === "new";
  const query = useQuery({ ...locations.byId(id), enabled: !isNew });
  return (
    <Screen
      title={t(isNew ? "attendanceAdmin.newLocation" : "attendanceAdmin.editLocation")}
      backTo="/admin/attendance/locations"
    >
      {isNew ? (
        <LocationForm />
      ) : (
        <Loaded query={query}>{(location) => <LocationForm location={location} />}</Loaded>
      )}
    </Screen>
  );
}
