import { keepPreviousData, useQuery } from "@tanstack/react-query";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { analysisOf } from "../../services/api/analysis";
import { namedOptions } from "../form";
import { Chips, Column, Empty, Heading, Notice, RowList, Screen } from "../kit";
import { usableData } from "../kit/States";
import { doubtsKey, needsLook } from "./figures";
import { ItemCard } from "./ItemCard";
import { Overview } from "./Overview";
import { printAnalysis } from "./printAnalysis";
import { SimilarityReport } from "./SimilarityReport";

function Choices({ analysis, classId, onClass, view, onView }) {
  const { t } = useTranslation();
  const { classes, items, similarity, stillWorking, unmarkedEssays } = analysis;
  const counts = {
    flagged: items.filter(needsLook).length,
    items: items.length,
    similarity: similarity.listedCount,
  };
  const views = Object.entries(counts).map(([value, count]) => ({
    value,
    label: `${t(`analysis.views.${value}`)} (${count})`,
  }));
  return (
    <>
      <Heading>{analysis.title}</Heading>
      {classes.length > 1 && (
        <Chips
          label={t("common.class")}
          options={[{ value: null, label: t("monitor.allClasses") }, ...namedOptions(classes)]}
          value={classId}
          onChange={onClass}
        />
      )}
      {analysis.papers > 0 && (
        <Chips
          label={t("analysis.title")}
          options={[{ value: "overview", label: t("analysis.views.overview") }, ...views]}
          value={view}
          onChange={onView}
        />
      )}
      {stillWorking > 0 && <Notice message={t("analysis.stillWorking", { count: stillWorking })} />}
      {unmarkedEssays > 0 && <Notice message={t("analysis.unmarked", { count: unmarkedEssays })} />}
    </>
  );
}

function itemsIn(view, { items }) {
  if (view === "flagged")
    return items.filter(needsLook).sort((a, b) => doubtsKey(b) - doubtsKey(a));
  return view === "items" ? items : [];
}

export function Analysis({ examId }) {
  const { t } = useTranslation();
  const [classId, setClassId] = useState(null);
  const [view, setView] = useState("overview");
  const query = useQuery(analysisOf(examId, classId, { placeholderData: keepPreviousData }));
  const analysis = usableData(query);
  const keysHref = `/portal/exams/${examId}/keys`;

  function page() {
    if (!analysis.papers)
      return <Empty message={t("analysis.empty")} hint={t("analysis.emptyHint")} />;
    if (view === "overview") return <Overview analysis={analysis} keysHref={keysHref} />;
    if (view === "similarity") return <SimilarityReport similarity={analysis.similarity} />;
    return <Empty message={t("analysis.nothingFlagged")} />;
  }

  return (
    <Screen
      scrolls={false}
      title={t("analysis.title")}
      backTo={`/portal/exams/${examId}`}
      actions={[
        analysis?.papers > 0 && {
          label: t("common.print"),
          icon: Printer,
          disabled: query.isPlaceholderData,
          onPress: () => printAnalysis(analysis, classId),
        },
      ]}
    >
      <RowList
        query={query}
        items={analysis && itemsIn(view, analysis)}
        header={
          analysis && (
            <Choices
              analysis={analysis}
              classId={classId}
              onClass={setClassId}
              view={view}
              onView={setView}
            />
          )
        }
        empty={<Column>{analysis && page()}</Column>}
        renderRow={(item) => <ItemCard item={item} papers={analysis.papers} keysHref={keysHref} />}
      />
    </Screen>
  );
}
