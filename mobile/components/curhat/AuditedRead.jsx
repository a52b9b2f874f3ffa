import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { auditInput } from "../../../rules/inputs/curhat.js";
import { auditThreads } from "../../services/api/curhat";
import { directory } from "../../services/api/school";
import { Form, SelectField, SubmitButton, TextField } from "../form";
import { Button, Empty, Loaded, Notice, Panel } from "../kit";
import { Messages } from "./Messages";
import { studentOf } from "./ThreadRow";

function AuditForm({ students, onRead }) {
  const { t } = useTranslation();
  const options = students.map(({ id, name, className }) => ({
    value: id,
    label: studentOf({ studentName: name, className }),
  }));
  return (
    <Form
      initialValues={{ studentId: null, reason: "" }}
      schema={auditInput}
      onSubmit={auditThreads}
      onSaved={onRead}
    >
      <Panel>
        <Notice tone="warn" message={t("curhat.audit.warning")} />
        <SelectField name="studentId" label={t("common.roles.student")} options={options} />
        <TextField name="reason" label={t("common.reason")} lines={3} autoComplete="off" />
        <SubmitButton label={t("curhat.audit.read")} />
      </Panel>
    </Form>
  );
}

/** What was read lives only in this page's state, so reading again is logged again. */
export function AuditedRead() {
  const { t } = useTranslation();
  const students = useQuery(directory({ role: "student" }));
  const [threads, setThreads] = useState();
  if (!threads) {
    return (
      <Loaded query={students}>
        {(all) => <AuditForm students={all} onRead={({ items }) => setThreads(items)} />}
      </Loaded>
    );
  }
  return (
    <>
      {threads.length ? null : <Empty message={t("curhat.empty")} />}
      {threads.map((thread) => (
        <Panel key={thread.id} title={thread.topic}>
          <Messages messages={thread.messages} />
        </Panel>
      ))}
      <Button look="outlined" label={t("common.close")} onPress={() => setThreads(undefined)} />
    </>
  );
}
