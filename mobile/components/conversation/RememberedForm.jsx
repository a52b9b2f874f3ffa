import { useFormikContext } from "formik";
import { useEffect, useState } from "react";
import { useRequestId } from "../../hooks/useRequestId";
import { useSession } from "../../stores/session";
import { Form } from "../form";

const unsent = new Map();

useSession.subscribe((session, before) => {
  if (session.profile?.id !== before.profile?.id) unsent.clear();
});

function Remember({ name }) {
  const { values } = useFormikContext();
  useEffect(() => void unsent.set(name, values), [name, values]);
  return null;
}

/** A form whose unsent typing outlives the page in memory alone, since Curhat may not touch storage. */
export function RememberedForm({ name, blank, schema, send, onSent, children }) {
  const [initialValues] = useState(() => unsent.get(name) ?? blank);
  function finish(reply, { reset }) {
    reset(blank);
    unsent.delete(name);
    onSent?.(reply);
  }
  return (
    <Form
      initialValues={initialValues}
      schema={schema}
      onSubmit={useRequestId(send)}
      onSaved={finish}
    >
      <Remember name={name} />
      {children}
    </Form>
  );
}
