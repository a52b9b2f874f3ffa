import { useQuery } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addMonths } from "../../../rules/attendance/days.js";
import { RECAP_HEADINGS, RECAP_UNITS } from "../../../rules/rollRecap.js";
import { useWide } from "../../hooks/useWide";
import { useWrite } from "../../hooks/useWrite";
import { fetchBytes } from "../../services/api/media";
import { allSubjects } from "../../services/api/school";
import { recapPath, rollRecap } from "../../services/api/teaching";
import { formatNumber, inSchoolTime, schoolToday } from "../../services/formats";
import { saveFile } from "../../services/localFiles";
import { html, printReport, signaturesOf, tableOf } from "../../services/reports";
import { namedOptions, Select } from "../form";
import {
  Body,
  Button,
  ButtonRow,
  Chips,
  Column,
  Detail,
  Empty,
  ListRow,
  Loaded,
  Notice,
  Stepper,
  Table,
} from "../kit";
import { TallyBadges } from "./TallyBadges";
import { joined } from "./wording";

const SHAPES = {
  name: { width: 150, grow: true },
  studentNumber: { width: 116 },
  rate: { width: 124, numeric: true },
};

const columnsOf = (t) =>
  Object.keys(RECAP_HEADINGS).map((name) => ({
    title: t(`teaching.headings.${name}`),
    cell: (student) => (name === "rate" ? formatNumber(student.rate) : String(student[name] ?? "")),
    ...(SHAPES[name] ?? { width: 78, numeric: true }),
  }));

function RecapTable({ recap, path, filters, subtitle }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const columns = columnsOf(t);
  const title = `${t("teaching.recap")} ${recap.className}`;
  const count = t("teaching.rollCount", { count: recap.lessonCount });
  const download = useWrite(
    async () =>
      saveFile(await fetchBytes(`${path}/xlsx`, filters), `${title} ${filters.month}.xlsx`),
    { refreshes: false },
  );
  function print() {
    const table = tableOf(
      columns.map((column) => column.title),
      recap.students.map((student) => columns.map(({ cell }) => cell(student))),
    );
    const body = html`${table}${signaturesOf([{ title: t("teaching.teacher") }])}`;
    return printReport({ title, subtitle: joined(subtitle, count), body });
  }
  return (
    <>
      <Detail>{joined(count, filters.unit === "day" && t("teaching.dayRule"))}</Detail>
      <ButtonRow>
        <Button small look="outlined" icon={Printer} label={t("common.print")} onPress={print} />
        <Button
          small
          look="outlined"
          icon={Download}
          label={t("common.download")}
          busy={download.isPending}
          onPress={download.mutate}
        />
      </ButtonRow>
      {isWide ? (
        <Table label={title} columns={columns} rows={recap.students} />
      ) : (
        <Column gap="sm">
          {recap.students.map((student) => (
            <ListRow
              key={student.id}
              heading={student.name}
              badges={<TallyBadges tally={student} />}
              trailing={<Body bold tone="info">{`${formatNumber(student.rate)}%`}</Body>}
            />
          ))}
        </Column>
      )}
    </>
  );
}

export function RollRecap({ classGroup }) {
  const { t } = useTranslation();
  const thisMonth = schoolToday().slice(0, 7);
  const [filters, setFilters] = useState({ month: thisMonth, unit: "lesson" });
  const { month, unit, subjectId } = filters;
  const narrow = (change) => setFilters({ ...filters, ...change });
  const subjects = useQuery(allSubjects()).data;
  const query = useQuery(rollRecap(classGroup.id, filters));
  const monthName = inSchoolTime(`${month}-01`).format("MMMM YYYY");
  const subjectName = subjects?.find(({ id }) => id === subjectId)?.name;
  return (
    <>
      <Select
        label={t("common.subject")}
        none={t("teaching.allSubjects")}
        options={namedOptions(subjects)}
        value={subjectId ?? null}
        onChange={(id) => narrow({ subjectId: id ?? undefined })}
      />
      <Stepper
        label={monthName}
        isLast={month === thisMonth}
        onStep={(step) => narrow({ month: addMonths(month, step) })}
      />
      <Chips
        label={t("teaching.unit")}
        options={RECAP_UNITS.map((value) => ({ value, label: t(`teaching.units.${value}`) }))}
        value={unit}
        onChange={(value) => narrow({ unit: value })}
      />
      {classGroup.isFollowed ? null : <Notice message={t("teaching.ownLessonsOnly")} />}
      <Loaded query={query}>
        {(recap) =>
          recap.lessonCount ? (
            <RecapTable
              recap={recap}
              path={recapPath(classGroup.id)}
              filters={filters}
              subtitle={joined(monthName, subjectName, t(`teaching.units.${unit}`))}
            />
          ) : (
            <Empty message={t("teaching.noRolls")} />
          )
        }
      </Loaded>
    </>
  );
}
