import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { cancelMakeUp, monitorOf, setListing } from "../../services/api/proctoring";
import { formatPeriod } from "../../services/formats";
import { Button, Detail, Loaded, Panel } from "../kit";
import { AddDialog, LeaveOutDialog, MakeUpDialog } from "./ExceptionDialogs";
import { PersonLine } from "./PersonLine";

/** One kind of exception: who has it, a way to take it back, and a dialog to give it to more. */
function ExceptionPanel({ kind, board, students, detailOf, takeBack, Granting }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const write = useWrite(
    (studentId) =>
      takeBack(board.exam.id, { studentIds: [studentId], reason: t("examPeople.takenBack") }),
    { done: t("common.saved") },
  );
  return (
    <Panel title={t(`examPeople.${kind}.title`)}>
      <Detail>{t(`examPeople.${kind}.hint`)}</Detail>
      {students.map((student) => (
        <PersonLine
          key={student.studentId}
          name={student.name}
          detail={[student.className, detailOf?.(student)].filter(Boolean).join(" · ")}
          removeLabel={t(`examPeople.${kind}.takeBack`, { name: student.name })}
          disabled={write.isPending}
          onRemove={!student.attempt && (() => write.mutate(student.studentId))}
        />
      ))}
      <Button look="outlined" label={t(`examPeople.${kind}.open`)} onPress={() => setOpen(true)} />
      {isOpen ? <Granting board={board} onClose={() => setOpen(false)} /> : null}
    </Panel>
  );
}

const resetListing = (examId, body) => setListing(examId, { ...body, listing: null });

export function StudentPanels({ exam }) {
  return (
    <Loaded query={useQuery(monitorOf(exam.id))}>
      {(board) => (
        <>
          {exam.status !== "draft" && (
            <ExceptionPanel
              kind="makeUp"
              board={board}
              students={board.students.filter(({ makeUp }) => makeUp)}
              detailOf={({ makeUp }) => formatPeriod(makeUp.opensAt, makeUp.closesAt)}
              takeBack={cancelMakeUp}
              Granting={MakeUpDialog}
            />
          )}
          <ExceptionPanel
            kind="added"
            board={board}
            students={board.students.filter(({ listing }) => listing === "added")}
            takeBack={resetListing}
            Granting={AddDialog}
          />
          <ExceptionPanel
            kind="leftOut"
            board={board}
            students={board.leftOut}
            takeBack={resetListing}
            Granting={LeaveOutDialog}
          />
        </>
      )}
    </Loaded>
  );
}
