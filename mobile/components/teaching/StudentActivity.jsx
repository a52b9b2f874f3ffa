import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate, formatNumber } from "../../services/formats";
import {
  Avatar,
  Badge,
  Button,
  Column,
  Detail,
  Details,
  Heading,
  ListRow,
  Panel,
  Row,
} from "../kit";
import { PostsByAuthor } from "../timeline/PostsByAuthor";
import { ExamStateBadge } from "./ExamStateBadge";
import { ScorePlot } from "./ScorePlot";
import { TallyBadges } from "./TallyBadges";
import { joined, MARK_TONES, shortDay } from "./wording";

const AT_FIRST = 6;

function FirstFew({ items, renderRow, empty }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_FIRST);
  return (
    <Column gap="sm">
      {items.length ? items.slice(0, count).map(renderRow) : <Detail>{empty}</Detail>}
      {items.length > count ? (
        <Button
          small
          look="outlined"
          label={t("common.loadMore")}
          onPress={() => setCount(count * 3)}
        />
      ) : null}
    </Column>
  );
}

function ExamRecord({ exam }) {
  const { t } = useTranslation();
  return (
    <ListRow
      href={exam.isOwn ? `/portal/exams/${exam.id}` : undefined}
      heading={exam.title}
      detail={joined(exam.subjectName, formatDate(exam.opensAt))}
      trailing={exam.score === null ? null : <Heading>{formatNumber(exam.score)}</Heading>}
      badges={
        <>
          <ExamStateBadge state={exam.state} />
          {exam.violationKinds.map(({ kind, count }) => (
            <Badge
              key={kind}
              tone="bad"
              label={`${t(`teaching.violationKinds.${kind}`)} ×${count}`}
            />
          ))}
        </>
      }
    />
  );
}

function RollMark({ date, start, subjectName, mark }) {
  const { t } = useTranslation();
  return (
    <Row between>
      <Detail>{joined(`${shortDay(date)} ${start}`, subjectName)}</Detail>
      <Badge tone={MARK_TONES[mark]} label={t(`teaching.headings.${mark}`)} />
    </Row>
  );
}

export function StudentActivity({ student }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md">
        <Avatar name={student.name} url={student.avatarUrl} />
        <Column grow gap="none">
          <Heading>{student.name}</Heading>
          <Detail>{joined(student.className, student.studentNumber)}</Detail>
        </Column>
      </Row>
      <Details
        rows={[
          ...["average", "sat", "missed", "violations"].map((name) => [
            t(`teaching.${name}`),
            formatNumber(student[name]),
          ]),
          [t("teaching.headings.rate"), formatNumber(student.roll.rate)],
        ]}
      />
      <ScorePlot title={t("teaching.scores")} scores={student.scores} />
      <Panel title={t("teaching.exams")}>
        <FirstFew
          items={student.exams}
          renderRow={(exam) => <ExamRecord key={exam.id} exam={exam} />}
          empty={t("teaching.noExams")}
        />
      </Panel>
      <Panel title={t("teaching.rollCall")}>
        <Row wrap gap="xs">
          <TallyBadges tally={student.roll} />
        </Row>
        <FirstFew
          items={student.rollMarks}
          renderRow={(entry) => <RollMark key={entry.id} {...entry} />}
          empty={t("teaching.alwaysPresent")}
        />
      </Panel>
      <Heading role="heading" aria-level={2}>
        {t("teaching.posts")}
      </Heading>
      <PostsByAuthor authorId={student.id} />
    </>
  );
}
