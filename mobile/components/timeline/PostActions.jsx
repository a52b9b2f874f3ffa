import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { color, size } from "../../constants/tokens";
import { useWrite } from "../../hooks/useWrite";
import { deletePost, reportPost } from "../../services/api/timeline";
import { useProfile } from "../../stores/session";
import { confirm, IconButton, Row } from "../kit";
import { Counter } from "./Counter";
import { LikeButton } from "./LikeButton";
import { WritingControls } from "./WritingControls";

function ReportButton({ post }) {
  const { t } = useTranslation();
  const reporting = useWrite((reason) => reportPost(post.id, reason), {
    done: t("timeline.reported"),
  });
  async function ask() {
    const reason = await confirm({
      title: t("timeline.reportPost"),
      message: t("timeline.reportHint"),
      asks: t("common.reason"),
      suggested: reporting.isError ? reporting.variables : "",
      action: t("timeline.report"),
    });
    if (reason) reporting.mutate(reason);
  }
  return <IconButton label={t("timeline.reportPost")} icon={Flag} onPress={ask} />;
}

export function PostActions({ post, onRemoved }) {
  const { t } = useTranslation();
  const viewer = useProfile();
  return (
    <Row between wrap>
      <Row>
        <LikeButton post={post} />
        <Counter
          href={`/posts/${post.id}`}
          label={t("timeline.comments", { count: post.commentCount })}
          count={post.commentCount}
        >
          <MessageCircle color={color.navy} size={size.icon} aria-hidden />
        </Counter>
      </Row>
      <Row gap="none">
        <WritingControls
          of={post}
          noun="post"
          onEdit={() => router.navigate(`/posts/${post.id}/edit`)}
          remove={deletePost}
          onRemoved={onRemoved}
        />
        {post.authorId === viewer.id ? null : <ReportButton post={post} />}
      </Row>
    </Row>
  );
}
