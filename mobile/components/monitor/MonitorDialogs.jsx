import { ExtraTimeDialog } from "./ExtraTimeDialog";
import { ForceSubmitDialog } from "./ForceSubmitDialog";
import { LogDialog } from "./LogDialog";
import { PrintDialog } from "./PrintDialog";
import { StudentSheet } from "./StudentSheet";
import { TokenPoster } from "./TokenPoster";
import { UnlockDialog } from "./UnlockDialog";

const DIALOGS = {
  student: StudentSheet,
  unlock: UnlockDialog,
  submit: ForceSubmitDialog,
  extraTime: ExtraTimeDialog,
  log: LogDialog,
  print: PrintDialog,
  token: TokenPoster,
};

/** One at a time. It is about the students chosen when it opened, as they now are. */
export function MonitorDialogs({ kind, studentIds = [], board, ...dialog }) {
  const Open = DIALOGS[kind];
  const chosen = new Set(studentIds);
  const students = board.students.filter(({ studentId }) => chosen.has(studentId));
  if (chosen.size && !students.length) return null;
  return <Open {...dialog} board={board} exam={board.exam} students={students} />;
}
