import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listingInput, makeUpInput } from "../../../rules/inputs/proctoring.js";
import { HOUR, MINUTE } from "../../../rules/schoolTime.js";
import { setListing, setMakeUp } from "../../services/api/proctoring";
import { directory } from "../../services/api/school";
import { serverNow } from "../../services/serverClock";
import { DateTimeField, Form, SubmitButton, TextField } from "../form";
import { Button, Dialog, Notice } from "../kit";
import { StudentsField } from "./StudentsField";

function ExceptionDialog({ kind, candidates, values, onClose, children, ...form }) {
  const { t } = useTranslation();
  const initialValues = { studentIds: [], reason: t(`examPeople.${kind}.reason`), ...values };
  return (
    <Dialog title={t(`examPeople.${kind}.open`)} onClose={onClose}>
      <Form initialValues={initialValues} onSaved={onClose} {...form}>
        <StudentsField name="studentIds" label={t("examPeople.students")} candidates={candidates} />
        {children}
        <TextField name="reason" label={t("common.reason")} maxLength={300} />
        <SubmitButton />
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
      </Form>
    </Dialog>
  );
}

const notStarted = ({ students }) => students.filter(({ attempt }) => !attempt);

export function MakeUpDialog({ board, onClose }) {
  const { t } = useTranslation();
  const { id, durationMin } = board.exam;
  const opensAt = Math.floor(serverNow() / MINUTE) * MINUTE;
  const values = {
    opensAt: new Date(opensAt).toISOString(),
    closesAt: new Date(opensAt + durationMin * MINUTE + HOUR).toISOString(),
  };
  return (
    <ExceptionDialog
      kind="makeUp"
      candidates={notStarted(board)}
      values={values}
      schema={makeUpInput}
      onSubmit={(body) => setMakeUp(id, body)}
      onClose={onClose}
    >
      <DateTimeField name="opensAt" label={t("examPeople.makeUp.opens")} />
      <DateTimeField name="closesAt" label={t("examPeople.makeUp.closes")} />
    </ExceptionDialog>
  );
}

const ListingDialog = ({ board, listing, ...dialog }) => (
  <ExceptionDialog
    values={{ listing }}
    schema={listingInput}
    onSubmit={(body) => setListing(board.exam.id, body)}
    {...dialog}
  />
);

export const LeaveOutDialog = (props) => (
  <ListingDialog
    kind="leftOut"
    listing="left_out"
    candidates={notStarted(props.board)}
    {...props}
  />
);

export function AddDialog(props) {
  const { data: everyone = [], error } = useQuery(directory({ role: "student" }));
  const listed = new Set(props.board.students.map(({ studentId }) => studentId));
  const candidates = everyone
    .filter(({ id }) => !listed.has(id))
    .map((student) => ({ ...student, studentId: student.id }));
  return (
    <ListingDialog kind="added" listing="added" candidates={candidates} {...props}>
      {error ? <Notice tone="bad" message={error.message} /> : null}
    </ListingDialog>
  );
}
