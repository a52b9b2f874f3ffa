import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { useWrite } from "../../hooks/useWrite";
import { deletePost, restorePost } from "../../services/api/timeline";
import { Button, ButtonRow, Column, confirm, Notice } from "../kit";
import { PostCard } from "./PostCard";

export function ReportedPost({ post }) {
  const { t } = useTranslation();
  const restoring = useWrite(restorePost, { done: t("timeline.moderation.restored") });
  const removing = useWrite(deletePost, { done: t("timeline.moderation.removed") });
  async function remove() {
    const action = t("timeline.moderation.remove");
    if (
      await confirm({
        title: t("timeline.post.delete"),
        message: t("timeline.deleteWarning"),
        action,
        tone: "bad",
      })
    )
      removing.mutate(post.id);
  }
  return (
    <PostCard post={post}>
      <Column gap="sm" style={styles.verdict}>
        <Notice
          tone="warn"
          message={post.reports
            .map(({ reporterName, reason }) => `${reporterName}: ${reason}`)
            .join("\n")}
        />
        <ButtonRow>
          <Button
            small
            look="danger"
            label={t("timeline.moderation.remove")}
            busy={removing.isPending}
            onPress={remove}
          />
          <Button
            small
            label={t(post.hidden ? "timeline.moderation.restore" : "timeline.moderation.keep")}
            busy={restoring.isPending}
            onPress={() => restoring.mutate(post.id)}
          />
        </ButtonRow>
      </Column>
    </PostCard>
  );
}

const styles = StyleSheet.create({ verdict: { paddingBottom: space.sm } });
