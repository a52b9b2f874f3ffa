import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fetchActionLog } from "../../services/api/proctoring";
import { Field, Select } from "../form";
import { Button, Dialog, Notice, TextBox } from "../kit";
import { printAttendanceList, printExamReport } from "./paperwork";
import { classOptionsOf } from "./wording";

export function PrintDialog({ board, classId: filteredClassId, onClose }) {
  const { t } = useTranslation();
  const [classId, setClassId] = useState(filteredClassId);
  const [room, setRoom] = useState("");
  const [notes, setNotes] = useState("");
  const students = board.students.filter((student) => !classId || student.classId === classId);
  const sitting = { ...board, students, room: room.trim(), notes: notes.trim() };
  const printing = useMutation({ mutationFn: (print) => print() });
  const printReport = async () =>
    printExamReport(sitting, (await fetchActionLog(board.exam.id)).items);

  return (
    <Dialog title={t("common.print")} onClose={onClose}>
      <Field label={t("common.class")}>
        <Select
          label={t("common.class")}
          none={t("monitor.allClasses")}
          options={classOptionsOf(board.students)}
          value={classId}
          onChange={setClassId}
        />
      </Field>
      <Field label={t("monitor.print.room")}>
        <TextBox
          label={t("monitor.print.room")}
          maxLength={60}
          value={room}
          onChangeText={setRoom}
        />
      </Field>
      <Field label={t("monitor.print.notes")} hint={t("monitor.print.notesHint")}>
        <TextBox
          label={t("monitor.print.notes")}
          lines={2}
          maxLength={2000}
          value={notes}
          onChangeText={setNotes}
        />
      </Field>
      {printing.error ? <Notice tone="bad" message={printing.error.message} /> : null}
      <Button
        label={t("monitor.print.attendance")}
        onPress={() => printing.mutate(() => printAttendanceList(sitting))}
      />
      <Button label={t("monitor.print.report")} onPress={() => printing.mutate(printReport)} />
      <Button look="outlined" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
