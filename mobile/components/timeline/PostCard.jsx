import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { mediaUrlOf } from "../../../rules/media.js";
import { color, outlined, space, width } from "../../constants/tokens";
import { Badge, Body, Column, Picture, Row, Tap } from "../kit";
import { Byline } from "./Byline";
import { PostActions } from "./PostActions";

const LINES_IN_FEED = 8;

function Content({ post: { text, imageKeys }, inFull }) {
  const { t } = useTranslation();
  const isGrid = !inFull && imageKeys.length > 1;
  const Pictures = isGrid ? Row : Column;
  return (
    <Column gap="sm">
      {text ? <Body numberOfLines={inFull ? undefined : LINES_IN_FEED}>{text}</Body> : null}
      {imageKeys.length ? (
        <Pictures gap="xs" style={isGrid && styles.grid}>
          {imageKeys.map((key, index) => (
            <Picture
              key={key}
              url={mediaUrlOf(key)}
              label={t("timeline.image", { number: index + 1 })}
              maxHeight={inFull ? width.reading : undefined}
              style={isGrid ? styles.tile : undefined}
            />
          ))}
        </Pictures>
      ) : null}
    </Column>
  );
}

/** A post. Unless `inFull`, it is shortened and opens its page. `children` take the place of its actions. */
export function PostCard({ post, inFull, onRemoved, children }) {
  const { t } = useTranslation();
  const content = <Content post={post} inFull={inFull} />;
  return (
    <Column role="article" gap="sm" style={styles.card}>
      <Byline of={post} />
      <Row wrap gap="xs">
        <Badge label={t(`timeline.categories.${post.category}`)} />
        {post.hidden ? <Badge tone="warn" label={t("timeline.hidden")} /> : null}
        {post.hasUnreadComments ? <Badge tone="good" label={t("me.notice.comment")} /> : null}
      </Row>
      {inFull ? content : <Tap href={`/posts/${post.id}`}>{content}</Tap>}
      {children ?? <PostActions post={post} onRemoved={onRemoved} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    ...outlined,
    backgroundColor: color.paper,
    padding: space.sm + space.xs,
    paddingBottom: space.xs,
  },
  grid: { flexWrap: "wrap" },
  tile: { width: "49%", aspectRatio: 4 / 3 },
});
