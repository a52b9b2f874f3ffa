import { useEffect, useMemo } from "react";
import { useProfile } from "../stores/session";
import { sendMarks, useUnsentMarks } from "../stores/unsentMarks";

/** The teacher's unsent marks in one exam. Any that are left from an earlier visit are sent now. */
export function useExamsUnsentMarks(examId) {
  const { id } = useProfile();
  const all = useUnsentMarks();
  const marks = useMemo(
    () => Object.values(all).filter((mark) => mark.ownerId === id && mark.examId === examId),
    [all, id, examId],
  );
  const hasAny = marks.length > 0;
  useEffect(() => {
    if (hasAny) sendMarks();
  }, [hasAny]);
  return marks;
}
