import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isBelow, mayStillSit } from "../../../../rules/gradebook.js";
import { examTable } from "../../../../rules/gradebookTables.js";
import { useExamsUnsentMarks } from "../../../hooks/useExamsUnsentMarks";
import { examGradebook } from "../../../services/api/grading";
import { formatDate, formatNumber } from "../../../services/formats";
import { Button, ButtonRow, Column, Detail, Empty, Notice, Row, Screen, Title } from "../../kit";
import { StaleNotice } from "../../kit/States";
import { ClassChips } from "../ClassChips";
import { ExportButtons, GradeTable } from "../GradeTable";
import { PublishingButton } from "../Publishing";
import { QueryPage } from "../QueryPage";
import { UnsentNotice } from "../UnsentNotice";
import { ExamTools } from "./ExamTools";
import { LateAnswersNotice } from "./LateAnswersNotice";

const STATUS_TONES = { published: "good", unmarked: "warn", absent: "bad" };
const POLL_MS = 15_000;

function lookOf(book, row, key) {
  const hasPaper = row.attemptId && row.status !== "running";
  if (key === "name") return { href: hasPaper ? `/portal/papers/${row.attemptId}` : undefined };
  if (key === "status") return { tone: STATUS_TONES[row.status] };
  const judged = { score: row.score, result: row.counted }[key];
  return { tone: isBelow(judged, book.passMark) ? "bad" : undefined };
}

function ExamGradebook({ book, query, frame }) {
  const { t, i18n } = useTranslation();
  const [classId, setClassId] = useState();
  const unsent = useExamsUnsentMarks(book.id);
  const rows = book.rows.filter((row) => !classId || row.classId === classId);
  const table = examTable(book, rows, i18n.language);
  const toMark = rows.reduce((sum, row) => sum + row.unmarkedEssays, 0);
  const subtitle = [
    book.subjectName,
    formatDate(book.opensAt),
    book.passMark !== null && t("grading.passMarkOf", { passMark: formatNumber(book.passMark) }),
  ]
    .filter(Boolean)
    .join(" · ");
  const footer = (
    <ButtonRow>
      {book.hasEssays ? (
        <Button
          look={toMark ? "filled" : "outlined"}
          label={t("grading.marking.title")}
          href={`/portal/exams/${book.id}/marking${classId ? `?classId=${classId}` : ""}`}
        />
      ) : null}
      <PublishingButton
        step="publish"
        look={toMark ? "outlined" : "filled"}
        work={{ examId: book.id }}
        rows={rows}
      />
    </ButtonRow>
  );
  return (
    <Screen {...frame} footer={footer}>
      <StaleNotice query={query} />
      <UnsentNotice marks={unsent} />
      <Column gap="xs">
        <Title aria-level={2}>{book.title}</Title>
        <Detail>{subtitle}</Detail>
      </Column>
      {toMark ? (
        <Notice tone="warn" message={t("grading.essaysToMark", { count: toMark })} />
      ) : null}
      <LateAnswersNotice examId={book.id} />
      <ExamTools book={book} rows={rows} />
      <Row wrap between>
        <ClassChips rows={book.rows} value={classId} onChange={setClassId} />
        <ExportButtons
          title={book.title}
          subtitle={subtitle}
          table={table}
          sheet={{ path: `/exams/${book.id}/gradebook/xlsx`, params: { classId } }}
        />
      </Row>
      {rows.length ? (
        <GradeTable
          label={book.title}
          table={table}
          lookOf={(row, column) => lookOf(book, rows[row], table.keys[column])}
        />
      ) : (
        <Empty message={t("grading.noStudents")} />
      )}
    </Screen>
  );
}

export function ExamGradebookPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery({
    ...examGradebook(id),
    refetchInterval: ({ state }) => state.data?.rows.some(mayStillSit) && POLL_MS,
  });
  return (
    <QueryPage query={query} full title={t("grading.gradebook")} backTo={`/portal/exams/${id}`}>
      {(book, frame) => <ExamGradebook book={book} query={query} frame={frame} />}
    </QueryPage>
  );
}
