import { useState } from "react";
import { useTranslation } from "react-i18next";
import { giveExtraTime } from "../../services/api/proctoring";
import { Check } from "../form";
import { Chips } from "../kit";
import { ReasonDialog } from "./ReasonDialog";
import { idsOf, namesOf } from "./wording";

export const EXTRA_MINUTES = [5, 10, 15, 30];

export function ExtraTimeDialog({ exam, students, onClose }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(10);
  const [withLatecomers, setWithLatecomers] = useState(false);
  const working = students.filter(({ attempt }) => attempt);
  const chosen = withLatecomers || !working.length ? students : working;
  const latecomers = students.length - working.length;
  return (
    <ReasonDialog
      action="extraTime"
      exam={exam}
      message={t("monitor.extraTime.message", { names: namesOf(chosen) })}
      send={(reason) => giveExtraTime(exam.id, { studentIds: idsOf(chosen), minutes, reason })}
      onClose={onClose}
    >
      <Chips
        label={t("monitor.extraTime.title")}
        options={EXTRA_MINUTES.map((value) => ({
          value,
          label: t("common.minutes", { count: value }),
        }))}
        value={minutes}
        onChange={setMinutes}
      />
      {working.length > 0 && latecomers > 0 && (
        <Check
          label={t("monitor.extraTime.latecomers", { number: latecomers })}
          value={withLatecomers}
          onChange={setWithLatecomers}
        />
      )}
    </ReasonDialog>
  );
}
