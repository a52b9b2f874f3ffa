import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button, PagedList, Screen } from "../../../../components/kit";
import { LiveLikes } from "../../../../components/timeline/LiveLikes";
import { PostCard } from "../../../../components/timeline/PostCard";
import { postPages } from "../../../../services/api/timeline";

export default function Social() {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t("common.tabs.social")}
      scrolls={false}
      footer={<Button icon={Plus} label={t("timeline.newPost")} href="/posts/new/edit" />}
    >
      <LiveLikes />
      <PagedList
        pages={() => postPages({ limit: 15 })}
        renderRow={(post) => <PostCard post={post} />}
        empty={t("timeline.empty")}
        // Every drawn post fetches its images, so few are drawn ahead.
        initialNumToRender={4}
        windowSize={5}
      />
    </Screen>
  );
}
