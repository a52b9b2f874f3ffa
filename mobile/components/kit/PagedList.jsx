import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSettled } from "../../hooks/useSettled";
import { Button } from "./Button";
import { Column } from "./Layout";
import { usePageFrame } from "./Screen";
import { Empty, StaleNotice, Unloaded, usableData } from "./States";
import { SearchBox } from "./TextBox";

/** A virtualised list of `items` that came from `query`. It fills a `<Screen scrolls={false}>`. */
export function RowList({
  query,
  items,
  renderRow,
  header,
  empty,
  keyOf = (item) => item.id,
  ...list
}) {
  const isLoaded = usableData(query) !== undefined;
  const emptyState = typeof empty === "string" ? <Empty message={empty} /> : empty;
  return (
    <FlatList
      data={isLoaded ? items : []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      contentContainerStyle={[usePageFrame(), styles.rows]}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(query.refetch)}
      ListHeaderComponent={
        <Column style={header && styles.header}>
          {header}
          <StaleNotice query={query} />
        </Column>
      }
      ListEmptyComponent={isLoaded ? emptyState : <Unloaded query={query} />}
      {...list}
    />
  );
}

/** The list of every paged resource. `pages(search)` returns the options that `readPages` makes. */
export function PagedList({ pages, searchable, header, empty, ...list }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const search = useSettled(typed.trim()) || undefined;
  const query = useInfiniteQuery({ ...pages(search), placeholderData: search && keepPreviousData });
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <RowList
      query={query}
      items={query.data?.pages.flatMap((page) => page.items)}
      empty={search ? t("common.noMatch") : empty}
      header={
        searchable ? (
          <>
            {header}
            <SearchBox value={typed} onChangeText={setTyped} />
          </>
        ) : (
          header
        )
      }
      onEndReached={loadMore}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            small
            look="outlined"
            label={t("common.loadMore")}
            busy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm }, header: { marginBottom: space.sm } });
