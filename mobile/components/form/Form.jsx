import { FormikProvider, setIn, useFormik, useFormikContext } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { readInput } from "../../../rules/inputs/problems.js";
import { useDraft } from "../../hooks/useDraft";
import { refreshReads } from "../../services/queryCache";
import { Button, Notice } from "../kit";

// Reversed, so that a field's first problem is the one left standing.
const errorsOf = (problems) =>
  [...problems].reverse().reduce((errors, { field, message }) => setIn(errors, field, message), {});

function FormState({
  initialValues,
  schema,
  validate,
  toBody = (values) => values,
  onSubmit,
  onSaved,
  draft,
  children,
}) {
  const { i18n } = useTranslation();
  const formik = useFormik({
    initialValues: draft.restored ?? initialValues,
    validateOnBlur: false,
    validateOnChange: false,
    validate: (values) =>
      schema
        ? errorsOf(readInput(schema, toBody(values), i18n.language).problems)
        : validate?.(values),
    async onSubmit(values, { setStatus, setFieldError, resetForm }) {
      setStatus(undefined);
      try {
        const saved = await onSubmit(toBody(values));
        await draft.discard();
        refreshReads();
        onSaved?.(saved, { reset: (next = initialValues) => resetForm({ values: next }) });
      } catch (error) {
        const isOnField = error.field in values;
        if (isOnField) setFieldError(error.field, error.message.replace(`${error.field}: `, ""));
        setStatus({ refusal: error, isOnField });
      }
    },
  });
  const { values, dirty, submitCount, validateForm } = formik;
  const hasTried = submitCount > 0;
  const { keep } = draft;

  // Nobody is corrected before their first try. After it, each fix shows at once.
  useEffect(() => {
    if (hasTried) validateForm(values);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the try itself has just been validated
  }, [values]);

  useEffect(() => {
    if (dirty) keep(values);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only typing is a reason to keep
  }, [values]);

  async function discardDraft() {
    await draft.discard();
    formik.resetForm({ values: initialValues });
  }

  return (
    <FormikProvider value={{ ...formik, discardDraft: draft.restored && discardDraft }}>
      {typeof children === "function" ? children(formik) : children}
    </FormikProvider>
  );
}

/**
 * The one form. `schema` is the server's own, from rules/inputs, and checks `toBody(values)`, which
 * `onSubmit` then sends. `onSaved(reply, { reset })` follows. With `draftName`, typing survives a reload.
 */
export function Form({ draftName, ...form }) {
  const draft = useDraft(draftName);
  return draft.restored === undefined ? null : <FormState {...form} draft={draft} />;
}

/** Why the last try failed or, before any, that earlier typing is back. */
export function FormProblem() {
  const { t } = useTranslation();
  const { status, isValid, discardDraft } = useFormikContext();
  if (status?.refusal && !status.isOnField)
    return <Notice tone="bad" message={status.refusal.message} />;
  if (!isValid) return <Notice tone="bad" message={t("common.checkFields")} />;
  if (!discardDraft) return null;
  return (
    <Notice
      message={t("common.draftRestored")}
      action={
        <Button small look="outlined" label={t("common.discardDraft")} onPress={discardDraft} />
      }
    />
  );
}

export function SubmitButton({ label, ...button }) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <>
      <FormProblem />
      <Button
        label={label ?? t("common.save")}
        busy={isSubmitting}
        onPress={submitForm}
        {...button}
      />
    </>
  );
}
