import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { readAll } from "../../../services/api/client";
import { schoolToday } from "../../../services/formats";
import { ClockInput, Field, namedOptions, Select } from "../../form";

const ALL = "all";
const OWN_DATES = "dates";

/** Which dates a gradebook covers. It starts on this semester, unless the class is a past year's. */
export function usePeriod(isPastClass) {
  const today = schoolToday();
  const { data: semesters = [], isPending } = useQuery(readAll("/semesters"));
  const [picked, pick] = useState();
  const [ownDates, setOwnDates] = useState({ from: `${today.slice(0, 8)}01`, to: today });
  const current = semesters.find(({ startsOn, endsOn }) => startsOn <= today && today <= endsOn);
  const value = picked ?? ((!isPastClass && current?.id) || ALL);
  const semester = semesters.find(({ id }) => id === value);
  const dates = value === OWN_DATES ? ownDates : { from: semester?.startsOn, to: semester?.endsOn };
  return { semesters, value, pick, dates, setOwnDates, isKnown: !isPending };
}

export function PeriodFields({ period: { semesters, value, pick, dates, setOwnDates }, grow }) {
  const { t } = useTranslation();
  const options = [
    { value: ALL, label: t("grading.book.allDates") },
    ...namedOptions(semesters),
    { value: OWN_DATES, label: t("grading.book.ownDates") },
  ];
  return (
    <>
      <Field grow={grow} label={t("grading.book.period")}>
        <Select label={t("grading.book.period")} options={options} value={value} onChange={pick} />
      </Field>
      {value === OWN_DATES &&
        ["from", "to"].map((end) => (
          <Field key={end} grow={grow} label={t(`grading.book.${end}`)}>
            <ClockInput
              mode="date"
              label={t(`grading.book.${end}`)}
              value={dates[end]}
              onChange={(date) => setOwnDates({ ...dates, [end]: date })}
            />
          </Field>
        ))}
    </>
  );
}
