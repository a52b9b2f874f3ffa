import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { classInput, semesterInput, subjectInput } from "../../../../rules/inputs/school.js";
import { addDays } from "../../../../rules/schoolTime.js";
import { GRADE_YEARS, usualSemesterOn } from "../../../../rules/schoolYear.js";
import { directory } from "../../../services/api/school";
import { formatDate, schoolToday } from "../../../services/formats";
import { ChipsField, DateField, namedOptions, SelectField } from "../../form";

function ClassFields() {
  const { t } = useTranslation();
  const teachers = useQuery(directory({ role: "teacher" }));
  return (
    <>
      <ChipsField
        name="year"
        label={t("admin.classes.year")}
        options={GRADE_YEARS.map((value) => ({ value, label: String(value) }))}
      />
      <SelectField
        name="homeroomTeacherId"
        label={t("admin.classes.homeroom")}
        none={t("admin.none")}
        options={namedOptions(teachers.data)}
      />
    </>
  );
}

function SemesterFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="startsOn" label={t("admin.semesters.startsOn")} />
      <DateField name="endsOn" label={t("admin.semesters.endsOn")} />
    </>
  );
}

/**
 * What sets each of the three short lists apart. `blank(first)` starts a new entry, given the list's
 * first. `Fields` follow the name in the form. `describe` gives a row's other parts.
 */
export const CATALOGUES = {
  classes: {
    schema: classInput,
    archives: true,
    blank: () => ({ name: "", year: GRADE_YEARS[0], homeroomTeacherId: null }),
    Fields: ClassFields,
    describe: ({ id, archivedAt, studentCount, homeroomTeacherName }, t) => ({
      detail: [
        archivedAt
          ? t("admin.archivedOn", { date: formatDate(archivedAt) })
          : t("admin.pupils", { count: studentCount }),
        homeroomTeacherName,
      ],
      href: archivedAt ? undefined : `/admin/people?group=${id}`,
    }),
  },
  subjects: {
    schema: subjectInput,
    archives: true,
    blank: () => ({ name: "" }),
    describe: ({ archivedAt }, t) => ({
      detail: archivedAt && t("admin.archivedOn", { date: formatDate(archivedAt) }),
    }),
  },
  semesters: {
    schema: semesterInput,
    blank(latest) {
      const startsOn = latest && addDays(latest.endsOn, 1);
      // A semester often ends some weeks before its half of the year does.
      const usual = usualSemesterOn(latest ? addDays(startsOn, 60) : schoolToday());
      return { ...usual, startsOn: startsOn > usual.startsOn ? startsOn : usual.startsOn };
    },
    Fields: SemesterFields,
    describe: ({ startsOn, endsOn }, t) => ({
      detail: [
        `${formatDate(startsOn)} – ${formatDate(endsOn)}`,
        startsOn <= schoolToday() && schoolToday() <= endsOn && t("admin.semesters.current"),
      ],
    }),
  },
};
