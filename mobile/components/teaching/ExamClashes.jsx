import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSettled } from "../../hooks/useSettled";
import { examClashes } from "../../services/api/teaching";
import { formatDay, formatPeriod } from "../../services/formats";
import { Notice } from "../kit";

export function ClashNotices({ overlaps, crowded }) {
  const { t } = useTranslation();
  return (
    <>
      {overlaps.map(({ other, classNames, isTight }) => (
        <Notice
          key={other.id}
          tone={isTight ? "warn" : "info"}
          message={t(isTight ? "teaching.overlap" : "teaching.alsoOpen", {
            title: other.title,
            classes: classNames.join(", "),
            period: formatPeriod(other.opensAt, other.closesAt),
          })}
        />
      ))}
      {crowded.map(({ className, date, count }) => (
        <Notice
          key={className}
          tone="warn"
          message={t("teaching.crowded", { className, tests: count, day: formatDay(date) })}
        />
      ))}
    </>
  );
}

/** Warns of what an exam being planned would clash with. It never stands in the way of saving. */
export function ExamClashes({ classIds, opensAt, closesAt, examId }) {
  const planned = {
    classIds: useSettled(classIds.join()),
    opensAt: useSettled(opensAt),
    closesAt: useSettled(closesAt),
    examId,
  };
  const enabled =
    Boolean(planned.classIds) && Date.parse(planned.opensAt) < Date.parse(planned.closesAt);
  const { data } = useQuery({
    ...examClashes(planned),
    enabled,
    placeholderData: keepPreviousData,
  });
  return enabled && data ? <ClashNotices {...data} /> : null;
}
