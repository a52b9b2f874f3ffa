import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { PromotionForm } from "../../../../components/admin/promotion/PromotionForm";
import { Loaded, Screen } from "../../../../components/kit";
import { activePeople } from "../../../../services/api/admin";
import { allClasses } from "../../../../services/api/school";

export default function Promotion() {
  const { t } = useTranslation();
  const classesQuery = useQuery(allClasses());
  const pupilsQuery = useQuery(activePeople({ role: "student" }));
  return (
    <Screen title={t("admin.promotion.title")} backTo="/admin">
      <Loaded query={pupilsQuery}>
        {(pupils) => (
          <Loaded quiet query={classesQuery}>
            {(classes) => (
              <PromotionForm
                key={classes.map(({ id }) => id).join()}
                classes={classes}
                pupils={pupils}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
