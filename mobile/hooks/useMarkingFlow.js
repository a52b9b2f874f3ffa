import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { markInput } from "../../rules/inputs/grading.js";
import { readInput } from "../../rules/inputs/problems.js";
import { isUnmarked, nextEssay } from "../../rules/markingOrder.js";
import { refreshReads } from "../services/queryCache";
import { queueMark } from "../stores/unsentMarks";
import { useLatest } from "./useLatest";

const NOTHING_TYPED = { points: null, comment: undefined };

/**
 * Walks `essays` (from `essaysInOrder`). The points box starts empty on each, so that a mark is one
 * number and Enter, and Enter alone keeps the mark that is there. Whatever is typed is saved on moving.
 */
export function useMarkingFlow(examId, essays, firstAttemptId) {
  const { i18n } = useTranslation();
  const [key, setKey] = useState(
    () => essays.find(({ attempt }) => attempt.id === firstAttemptId)?.key,
  );
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [problem, setProblem] = useState();
  const current = essays.find((essay) => essay.key === key) ?? essays.find(isUnmarked) ?? essays[0];
  // A fresh read must not swap the essay under a teacher who is reading it.
  if (current && current.key !== key) setKey(current.key);
  const comment = typed.comment ?? current?.comment ?? "";

  function store(mark) {
    queueMark({ examId, attemptId: current.attempt.id, questionId: current.question.id, ...mark });
    setTyped(NOTHING_TYPED);
  }

  /** Returns false, and shows why, if what is typed cannot be a mark. */
  function save() {
    if (typed.points === null && typed.comment === undefined) return true;
    const mark = { points: typed.points ?? current.points, comment };
    const { value, problems } = readInput(markInput(current.question.points), mark, i18n.language);
    setProblem(problems[0]?.message);
    if (value) store(value);
    return Boolean(value);
  }

  const leave = useLatest(() => {
    save();
    refreshReads();
  });
  useEffect(() => leave, [leave]);

  const goTo = (essay) => save() && essay && setKey(essay.key);
  return {
    current,
    points: typed.points,
    comment,
    problem,
    save,
    goTo,
    advance: () => goTo(nextEssay(essays, current)),
    unmark: () => store({ points: null, comment }),
    type(changes) {
      setProblem(undefined);
      setTyped({ ...typed, ...changes });
    },
  };
}
