import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { InfoForm } from "../../../../../components/info/InfoForm";
import { Loaded, Screen } from "../../../../../components/kit";
import { infoById } from "../../../../../services/api/info";

export default function EditInfo() {
  const { t } = useTranslation();
  const { id, kind = "announcement" } = useLocalSearchParams();
  const isNew = id === "new";
  const query = useQuery({ ...infoById(id), enabled: !isNew });
  return (
    <Screen title={t(isNew ? "info.write" : "info.edit")} backTo="/admin/info">
      {isNew ? (
        <InfoForm item={{ kind }} />
      ) : (
        // Keyed, so that a copy kept on the device gives way to a newer one.
        <Loaded query={query}>
          {(item) => <InfoForm key={JSON.stringify(item)} item={item} />}
        </Loaded>
      )}
    </Screen>
  );
}
