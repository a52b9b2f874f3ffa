import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { rollCallOf, saveRollCall } from "../services/api/teaching";
import { feelTap } from "../services/feedback";
import { useDraft } from "./useDraft";
import { useWrite } from "./useWrite";

/** A lesson's roll with the teacher's taps laid over it. Taps stay on the device until they are saved. */
export function useRollCall(lessonId, onSaved) {
  const { t } = useTranslation();
  const query = useQuery(rollCallOf(lessonId));
  const { restored, keep, discard } = useDraft(`roll:${lessonId}`);
  const [tapped, setTapped] = useState(null);
  useEffect(() => {
    if (tapped) keep({ ...restored, ...tapped });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only a tap is a reason to keep
  }, [tapped]);

  const unsaved = { ...restored, ...tapped };
  const markOf = ({ id, mark }) => (id in unsaved ? unsaved[id] : mark);
  const marks = (query.data?.students ?? []).map((student) => ({
    studentId: student.id,
    mark: markOf(student) ?? "present",
  }));
  const saving = useWrite(
    () =>
      saveRollCall(
        lessonId,
        marks.filter(({ mark }) => mark !== "present"),
      ),
    { done: t("teaching.rollSaved"), onSuccess: () => discard().then(onSaved) },
  );
  const setMark = useCallback((studentId, mark) => {
    feelTap();
    setTapped((earlier) => ({ ...earlier, [studentId]: mark }));
  }, []);
  return { query, marks, markOf, setMark, saving, isRestored: Boolean(restored) };
}
