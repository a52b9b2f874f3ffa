import { useQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isBelow } from "../../../../rules/gradebook.js";
import { classTable } from "../../../../rules/gradebookTables.js";
import { useWide } from "../../../hooks/useWide";
import { classGradebook, gradebookChoices } from "../../../services/api/grading";
import { formatDate } from "../../../services/formats";
import { Field, Select } from "../../form";
import { Button, Column, Detail, Empty, Loaded, Row, Screen } from "../../kit";
import { ExportButtons, GradeTable } from "../GradeTable";
import { PeriodFields, usePeriod } from "./PeriodFields";

const keyOf = ({ classId, subjectId }) => `${classId}:${subjectId}`;

const pageOf = ({ id, isExam }) =>
  isExam ? `/portal/exams/${id}/gradebook` : `/portal/assessments/${id}`;

function Book({ book, filters }) {
  const { t, i18n } = useTranslation();
  if (!book.columns.length)
    return (
      <Empty message={t("grading.book.noneInPeriod")} hint={t("grading.book.noneInPeriodHint")} />
    );
  const table = classTable(book, i18n.language);
  const title = t("grading.book.title", book);
  const first = table.keys.indexOf("work");
  const dates = book.columns.map(({ date }) => date).sort();
  function lookOf(row, column) {
    const cell = book.rows[row].cells[column - first];
    if (table.keys[column] === "average") return { bold: true, tone: "info" };
    if (!cell) return undefined;
    if (cell.score === null) return { tone: "quiet" };
    return { tone: isBelow(cell.score, book.columns[column - first].passMark) ? "bad" : undefined };
  }
  const headLookOf = (column) =>
    book.columns[column - first] && { bold: true, href: pageOf(book.columns[column - first]) };
  return (
    <>
      <ExportButtons
        title={title}
        subtitle={`${formatDate(filters.from ?? dates[0])} – ${formatDate(filters.to ?? dates.at(-1))}`}
        table={table}
        sheet={{ path: "/gradebook/xlsx", params: filters }}
      />
      <GradeTable label={title} table={table} lookOf={lookOf} headLookOf={headLookOf} />
      <Detail>{t("grading.book.legend")}</Detail>
    </>
  );
}

function ChosenBook({ choices, chosen, onChoose }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const period = usePeriod(chosen.isArchived);
  const filters = { classId: chosen.classId, subjectId: chosen.subjectId, ...period.dates };
  const query = useQuery({ ...classGradebook(filters), enabled: period.isKnown });
  const options = choices.map((choice) => ({
    value: keyOf(choice),
    label: [choice.className, choice.subjectName, choice.isArchived && t("grading.book.archived")]
      .filter(Boolean)
      .join(" · "),
  }));
  const Filters = isWide ? Row : Column;
  return (
    <>
      <Filters gap="sm">
        <Field grow={isWide} label={t("grading.book.choice")}>
          <Select
            label={t("grading.book.choice")}
            options={options}
            value={keyOf(chosen)}
            onChange={onChoose}
          />
        </Field>
        <PeriodFields period={period} grow={isWide} />
      </Filters>
      <Loaded query={query}>{(book) => <Book book={book} filters={filters} />}</Loaded>
    </>
  );
}

export function ClassGradebookPage() {
  const { t } = useTranslation();
  const query = useQuery(gradebookChoices());
  const [key, setKey] = useState();
  const chosen = query.data?.find((choice) => keyOf(choice) === key) ?? query.data?.[0];
  const preset = chosen ? `?classId=${chosen.classId}&subjectId=${chosen.subjectId}` : "";
  return (
    <Screen
      full
      title={t("grading.gradebook")}
      footer={
        <Button
          icon={Plus}
          label={t("grading.assessment.add")}
          href={`/portal/assessments/new${preset}`}
        />
      }
    >
      <Loaded query={query} quiet>
        {(choices) =>
          chosen ? (
            <ChosenBook choices={choices} chosen={chosen} onChoose={setKey} />
          ) : (
            <Empty message={t("grading.book.none")} hint={t("grading.book.noneHint")} />
          )
        }
      </Loaded>
    </Screen>
  );
}
