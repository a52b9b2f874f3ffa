import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  DisplayPanel,
  PrintPanel,
} from "../../../../../../../components/attendance/admin/LocationCodes";
import { useConfirmedWrite } from "../../../../../../../components/attendance/useConfirmedWrite";
import { Button, ButtonRow, Details, Loaded, Screen } from "../../../../../../../components/kit";
import { locations } from "../../../../../../../services/api/attendanceAdmin";
import { goBack } from "../../../../../../../services/navigation";

const LIST = "/admin/attendance/locations";

export default function Location() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(locations.byId(id));
  const removal = useConfirmedWrite(
    () => locations.remove(id),
    { tone: "bad", action: t("common.delete"), message: query.data?.name },
    { onSuccess: () => goBack(LIST) },
  );
  return (
    <Screen title={query.data?.name ?? t("attendance.location")} backTo={LIST}>
      <Loaded query={query}>
        {(location) => (
          <>
            <Details
              rows={[
                [t("attendanceAdmin.position"), `${location.lat}, ${location.lng}`],
                [t("attendanceAdmin.radius"), location.radiusM],
                [t("attendanceAdmin.inUse"), t(location.active ? "common.yes" : "common.no")],
              ]}
            />
            <ButtonRow>
              <Button look="danger" {...removal} />
              <Button look="outlined" label={t("common.edit")} href={`${LIST}/${id}/edit`} />
            </ButtonRow>
            <DisplayPanel location={location} />
            <PrintPanel location={location} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
