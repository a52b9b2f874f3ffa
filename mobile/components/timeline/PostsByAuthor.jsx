import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { postPages } from "../../services/api/timeline";
import { Button, Column, Empty, Loaded } from "../kit";
import { PostCard } from "./PostCard";

/** One person's posts, a few at a time, for a page that does its own scrolling. */
export function PostsByAuthor({ authorId }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(postPages({ authorId, limit: 5 }));
  return (
    <Loaded query={query} rows={1}>
      {({ pages }) => (
        <Column gap="sm">
          {pages[0].items.length ? null : <Empty message={t("timeline.noneByAuthor")} />}
          {pages
            .flatMap(({ items }) => items)
            .map((post) => (
              <PostCard key={post.id} post={post} />
            ))}
          {query.hasNextPage ? (
            <Button
              small
              look="outlined"
              label={t("common.loadMore")}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null}
        </Column>
      )}
    </Loaded>
  );
}
