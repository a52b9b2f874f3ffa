import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SchoolForm } from "../../../../components/admin/SchoolForm";
import { Check } from "../../../../components/form";
import { Loaded, Screen } from "../../../../components/kit";
import { useWrite } from "../../../../hooks/useWrite";
import { hideChecklist, setupChecklist } from "../../../../services/api/admin";
import { schoolSettings } from "../../../../services/api/school";

export default function SchoolSettings() {
  const { t } = useTranslation();
  const { data: checklist } = useQuery(setupChecklist());
  const hiding = useWrite(hideChecklist);
  return (
    <Screen title={t("admin.school.title")} backTo="/admin">
      <Loaded query={useQuery(schoolSettings())}>
        {(school) => <SchoolForm key={JSON.stringify(school)} school={school} />}
      </Loaded>
      {checklist ? (
        <Check
          label={t("admin.checklist.show")}
          value={!checklist.isHidden}
          onChange={(shows) => hiding.mutate(!shows)}
        />
      ) : null}
    </Screen>
  );
}
