import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { commentInput } from "../../../../../../rules/inputs/timeline.js";
import { Composer } from "../../../../../components/conversation/Composer";
import { Loaded, PagedList, Screen } from "../../../../../components/kit";
import { usableData } from "../../../../../components/kit/States";
import { CommentRow } from "../../../../../components/timeline/CommentRow";
import { LiveLikes } from "../../../../../components/timeline/LiveLikes";
import { PostCard } from "../../../../../components/timeline/PostCard";
import { useMarkRead } from "../../../../../hooks/useMarkRead";
import {
  commentPages,
  createComment,
  markCommentsRead,
  postById,
} from "../../../../../services/api/timeline";
import { tellDone } from "../../../../../services/feedback";
import { goBack } from "../../../../../services/navigation";

export default function PostDetail() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(postById(id));
  const post = usableData(query);
  useMarkRead(post?.hasUnreadComments, () => markCommentsRead(id), "/posts");
  const composer = (
    <Composer
      name={`comment:${id}`}
      label={t("timeline.comment.write")}
      schema={commentInput}
      send={(body) => createComment(id, body)}
      onSent={() => tellDone(t("timeline.comment.sent"))}
    />
  );
  return (
    <Screen
      title={t("timeline.post.title")}
      backTo="/social"
      scrolls={!post}
      footer={post && composer}
    >
      <LiveLikes />
      <Loaded quiet query={query}>
        {() => (
          <PagedList
            pages={() => commentPages(id)}
            header={<PostCard inFull post={post} onRemoved={() => goBack("/social")} />}
            renderRow={(comment) => <CommentRow comment={comment} />}
            empty={t("timeline.comment.none")}
          />
        )}
      </Loaded>
    </Screen>
  );
}
