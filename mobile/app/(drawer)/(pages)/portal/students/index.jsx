import { useTranslation } from "react-i18next";
import { Screen } from "../../../../../components/kit";
import { ClassActivity } from "../../../../../components/teaching/ClassActivity";
import { OwnClassChoice } from "../../../../../components/teaching/OwnClassChoice";

const isFollowedNow = ({ isFollowed, archivedAt }) => isFollowed && !archivedAt;

export default function Students() {
  const { t } = useTranslation();
  return (
    <Screen full title={t("teaching.activity")}>
      <OwnClassChoice suits={isFollowedNow}>
        {({ id }) => <ClassActivity classId={id} />}
      </OwnClassChoice>
    </Screen>
  );
}
