import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useExamsInStep } from "../../hooks/useExamsInStep";
import { readAll } from "../../services/api/client";
import { examPages } from "../../services/api/exams";
import { refreshReads } from "../../services/queryCache";
import { Column, Heading, RowList, Skeleton } from "../kit";
import { AssignedExamRow } from "./AssignedExamRow";

const refetch = () => refreshReads("/exams");

/** What can still be sat, soonest first, and then the rest, latest first. */
export function AssignedExams() {
  const { t } = useTranslation();
  const current = useQuery(readAll("/exams", { period: "current" }));
  const past = useInfiniteQuery(examPages({ period: "past" }));
  useExamsInStep(current.data, refetch);
  const earlier = past.data?.pages.flatMap((page) => page.items) ?? [];
  // The two reads can straddle the moment when an exam moves from one to the other.
  const earlierIds = new Set(earlier.map(({ id }) => id));
  const ahead = current.data?.filter(({ id }) => !earlierIds.has(id)) ?? [];
  return (
    <RowList
      query={{ ...(past.error && !current.error && !ahead.length ? past : current), refetch }}
      items={[...ahead, ...earlier]}
      renderRow={(exam) => (
        <Column gap="sm">
          {exam === earlier[0] ? (
            <Heading role="heading" aria-level={2}>
              {t("exams.earlier")}
            </Heading>
          ) : null}
          <AssignedExamRow exam={exam} />
        </Column>
      )}
      empty={past.isPending ? <Skeleton /> : t("exams.none")}
      onEndReached={() => past.hasNextPage && !past.isFetching && past.fetchNextPage()}
    />
  );
}
