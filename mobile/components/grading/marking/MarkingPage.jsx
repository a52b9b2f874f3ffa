import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { essaysInOrder, isUnmarked } from "../../../../rules/markingOrder.js";
import { useExamsUnsentMarks } from "../../../hooks/useExamsUnsentMarks";
import { useMarkingFlow } from "../../../hooks/useMarkingFlow";
import { useWide } from "../../../hooks/useWide";
import { examEssays } from "../../../services/api/grading";
import { Button, Empty, Notice, Screen } from "../../kit";
import { QueryPage } from "../QueryPage";
import { UnsentNotice } from "../UnsentNotice";
import { EssayCard } from "./EssayCard";
import { MarkingOptions } from "./MarkingOptions";
import { PointsBar } from "./PointsBar";

function Marking({ examId, data, frame }) {
  const { t } = useTranslation();
  const { classId, attemptId } = useLocalSearchParams();
  const [view, setView] = useState({
    by: attemptId ? "student" : "question",
    classId,
    hidesNames: false,
  });
  const unsent = useExamsUnsentMarks(examId);
  const essays = useMemo(() => essaysInOrder(data, unsent, view), [data, unsent, view]);
  const flow = useMarkingFlow(examId, essays, attemptId);
  const pointsBox = useRef();
  const scroller = useRef();
  const isWide = useWide();

  // On a phone the keyboard would cover the essay, so only a laptop is handed the box.
  const currentKey = flow.current?.key;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (isWide) pointsBox.current?.focus();
  }, [currentKey, view, isWide]);

  if (!flow.current) {
    return (
      <Screen {...frame}>
        <Empty message={t("grading.marking.nothing")} hint={t("grading.marking.nothingHint")} />
      </Screen>
    );
  }
  const isDone = !essays.some(isUnmarked) && !unsent.some((mark) => mark.isDelayed || mark.refusal);
  const options = (
    <MarkingOptions
      examId={examId}
      data={data}
      essays={essays}
      flow={flow}
      view={view}
      onChange={(changes) => flow.save() && setView({ ...view, ...changes })}
    />
  );
  return (
    <Screen
      {...frame}
      scrollRef={scroller}
      footer={<PointsBar flow={flow} essays={essays} boxRef={pointsBox} />}
    >
      <UnsentNotice marks={unsent} />
      {isDone ? (
        <Notice
          tone="good"
          message={t("grading.marking.done")}
          action={
            <Button
              small
              label={t("grading.gradebook")}
              onPress={() => router.dismissTo(frame.backTo)}
            />
          }
        />
      ) : null}
      {isWide ? options : null}
      <EssayCard flow={flow} essays={essays} hidesNames={view.hidesNames} />
      {isWide ? null : options}
    </Screen>
  );
}

export function MarkingPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(examEssays(id));
  return (
    <QueryPage
      query={query}
      full
      title={t("grading.marking.title")}
      backTo={`/portal/exams/${id}/gradebook`}
    >
      {(data, frame) => <Marking examId={id} data={data} frame={frame} />}
    </QueryPage>
  );
}
