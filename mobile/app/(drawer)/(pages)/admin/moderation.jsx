import { useTranslation } from "react-i18next";
import { Detail, PagedList, Screen } from "../../../../components/kit";
import { ReportedPost } from "../../../../components/timeline/ReportedPost";
import { reportedPostPages } from "../../../../services/api/timeline";

export default function Moderation() {
  const { t } = useTranslation();
  return (
    <Screen title={t("timeline.moderation.title")} scrolls={false}>
      <PagedList
        pages={reportedPostPages}
        header={<Detail>{t("timeline.moderation.hint")}</Detail>}
        renderRow={(post) => <ReportedPost post={post} />}
        empty={t("timeline.moderation.empty")}
      />
    </Screen>
  );
}
