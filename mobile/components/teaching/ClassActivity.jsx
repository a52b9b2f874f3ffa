import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ROLL_MARKS } from "../../../rules/lessons.js";
import { size } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { classActivity } from "../../services/api/teaching";
import { formatNumber } from "../../services/formats";
import { Badge, Column, Detail, Empty, ListRow, Loaded, Row, Table, Tap } from "../kit";
import { ExamStateBadge } from "./ExamStateBadge";
import { PeriodChips, USUAL_PERIOD } from "./PeriodChips";
import { ScorePlot } from "./ScorePlot";
import { TallyBadges } from "./TallyBadges";
import { joined } from "./wording";

const hrefOf = (student) => `/portal/students/${student.id}`;

const Flags = ({ student: { sitting, roll } }) => (
  <>
    {sitting ? <ExamStateBadge state={sitting.state} /> : null}
    <TallyBadges tally={roll} marks={ROLL_MARKS} />
  </>
);

function StudentTable({ students }) {
  const { t } = useTranslation();
  const figure = (title, valueOf) => ({
    title,
    numeric: true,
    width: 116,
    cell: (student) => formatNumber(valueOf(student)),
  });
  const nameCell = (student) => (
    <Tap role="link" href={hrefOf(student)} style={styles.name}>
      <Detail bold tone="info" style={styles.link}>
        {student.name}
      </Detail>
    </Tap>
  );
  const flagsCell = (student) => (
    <Row wrap gap="xs" style={styles.flags}>
      <Flags student={student} />
    </Row>
  );
  return (
    <Table
      label={t("teaching.activity")}
      rows={students}
      columns={[
        { title: t("common.name"), width: 180, grow: true, cell: nameCell },
        ...["average", "sat", "missed", "violations"].map((name) =>
          figure(t(`teaching.${name}`), (student) => student[name]),
        ),
        figure(t("teaching.headings.rate"), ({ roll }) => roll.rate),
        { title: t("teaching.flags"), width: 200, grow: true, cell: flagsCell },
      ]}
    />
  );
}

function StudentRow({ student }) {
  const { t } = useTranslation();
  const { name, average, roll, missed, violations } = student;
  return (
    <ListRow
      href={hrefOf(student)}
      heading={name}
      detail={joined(
        `${t("teaching.average")} ${formatNumber(average)}`,
        roll.total && `${t("teaching.headings.present")} ${formatNumber(roll.rate)}%`,
      )}
      badges={
        <>
          {missed ? (
            <Badge tone="warn" label={t("teaching.missedCount", { count: missed })} />
          ) : null}
          {violations ? (
            <Badge tone="bad" label={t("teaching.violationCount", { count: violations })} />
          ) : null}
          <Flags student={student} />
        </>
      }
    />
  );
}

function Students({ students }) {
  const { t } = useTranslation();
  const isWide = useWide();
  if (!students.length) return <Empty message={t("teaching.noStudents")} />;
  if (isWide) return <StudentTable students={students} />;
  return (
    <Column gap="sm">
      {students.map((student) => (
        <StudentRow key={student.id} student={student} />
      ))}
    </Column>
  );
}

export function ClassActivity({ classId }) {
  const { t } = useTranslation();
  const [days, setDays] = useState(USUAL_PERIOD);
  const query = useQuery(classActivity(classId, days));
  return (
    <>
      <PeriodChips value={days} onChange={setDays} />
      <Loaded query={query}>
        {({ scores, students }) => (
          <>
            {scores.length ? (
              <ScorePlot title={t("teaching.classAverages")} scores={scores} />
            ) : null}
            <Students students={students} />
          </>
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: "stretch", minHeight: size.target, justifyContent: "center" },
  link: { textDecorationLine: "underline" },
  flags: { alignSelf: "stretch" },
});
