import ScrollText from "lucide-react-native/icons/scroll-text";
import Printer from "lucide-react-native/icons/printer";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { troubleFirst } from "../../../rules/monitoring.js";
import { useMonitor } from "../../hooks/useMonitor";
import { RowList, Screen } from "../kit";
import { usableData } from "../kit/States";
import { BulkActions } from "./BulkActions";
import { ExamBanner } from "./ExamBanner";
import { MonitorDialogs } from "./MonitorDialogs";
import { MonitorFilters, NO_FILTER } from "./MonitorFilters";
import { StudentRow } from "./StudentRow";

export function Monitor({ examId }) {
  const { t } = useTranslation();
  const { query, isLive, now } = useMonitor(examId);
  const [filter, setFilter] = useState(NO_FILTER);
  const [dialog, setDialog] = useState();
  const open = useCallback((kind, studentIds) => setDialog({ kind, studentIds }), []);
  const board = usableData(query);

  const search = filter.search.trim().toLowerCase();
  const inClass = troubleFirst(board?.students ?? [], now).filter(
    ({ student }) => !filter.classId || student.classId === filter.classId,
  );
  const shown = inClass.filter(
    ({ student, standing }) =>
      (!filter.standing || standing === filter.standing) &&
      `${student.name} ${student.studentNumber ?? ""}`.toLowerCase().includes(search),
  );

  return (
    <Screen
      full
      scrolls={false}
      title={t("monitor.title")}
      backTo={`/portal/exams/${examId}`}
      actions={[
        board && { label: t("monitor.log"), icon: ScrollText, onPress: () => open("log") },
        board && { label: t("common.print"), icon: Printer, onPress: () => open("print") },
      ]}
      footer={
        shown.some(({ standing }) => standing !== "submitted") && (
          <BulkActions rows={shown} onOpen={open} />
        )
      }
    >
      <RowList
        query={query}
        items={shown}
        keyOf={({ student }) => student.studentId}
        initialNumToRender={15}
        windowSize={5}
        empty={t(board?.students.length ? "monitor.noMatch" : "monitor.nobody")}
        header={
          board && (
            <>
              <ExamBanner board={board} isLive={isLive} onOpen={open} />
              <MonitorFilters
                students={board.students}
                rows={inClass}
                filter={filter}
                onChange={(change) => setFilter({ ...filter, ...change })}
              />
            </>
          )
        }
        renderRow={({ student, standing }) => (
          <StudentRow
            student={student}
            standing={standing}
            questionCount={board.exam.questionCount}
            onOpen={open}
          />
        )}
      />
      {board && dialog ? (
        <MonitorDialogs
          {...dialog}
          board={board}
          classId={filter.classId}
          now={now}
          onOpen={open}
          onClose={() => setDialog()}
        />
      ) : null}
    </Screen>
  );
}
