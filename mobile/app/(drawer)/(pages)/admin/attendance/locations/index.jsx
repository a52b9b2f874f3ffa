import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Badge, Button, ListRow, PagedList, Screen } from "../../../../../../components/kit";
import { locations } from "../../../../../../services/api/attendanceAdmin";

const PATH = "/admin/attendance/locations";

export default function Locations() {
  const { t } = useTranslation();
  const renderRow = ({ id, name, radiusM, active, displayUrl, isPrinted }) => (
    <ListRow
      href={`${PATH}/${id}`}
      heading={name}
      detail={t("attendanceAdmin.within", { radiusM })}
      badges={
        <>
          {active ? null : <Badge tone="bad" label={t("attendanceAdmin.switchedOff")} />}
          {displayUrl ? <Badge label={t("attendanceAdmin.display")} /> : null}
          {isPrinted ? <Badge label={t("attendanceAdmin.sheet")} /> : null}
        </>
      }
    />
  );
  return (
    <Screen
      title={t("attendanceAdmin.locations.title")}
      backTo="/admin/attendance"
      scrolls={false}
      footer={
        <Button icon={Plus} label={t("attendanceAdmin.newLocation")} href={`${PATH}/new/edit`} />
      }
    >
      <PagedList
        pages={locations.pages}
        renderRow={renderRow}
        empty={t("attendanceAdmin.locations.empty")}
      />
    </Screen>
  );
}
