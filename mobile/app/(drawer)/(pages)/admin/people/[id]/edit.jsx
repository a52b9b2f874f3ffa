import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PersonForm } from "../../../../../../components/admin/people/PersonForm";
import { Loaded, Screen } from "../../../../../../components/kit";
import { personById } from "../../../../../../services/api/admin";

export default function EditPerson() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isNew = id === "new";
  const query = useQuery({ ...personById(id), enabled: !isNew });
  return (
    <Screen title={t(isNew ? "people.add" : "people.edit")} backTo="/admin/people">
      {isNew ? (
        <PersonForm />
      ) : (
        <Loaded query={query}>{(person) => <PersonForm person={person} />}</Loaded>
      )}
    </Screen>
  );
}
