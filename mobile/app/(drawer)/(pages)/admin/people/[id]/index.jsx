import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PersonControls } from "../../../../../../components/admin/people/PersonControls";
import { PersonDetails } from "../../../../../../components/admin/people/PersonDetails";
import { Loaded, Screen } from "../../../../../../components/kit";
import { personById } from "../../../../../../services/api/admin";

export default function Person() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t("people.details")} backTo="/admin/people">
      <Loaded query={useQuery(personById(id))}>
        {(person) => (
          <>
            <PersonDetails person={person} />
            {person.erasedAt ? null : <PersonControls person={person} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
