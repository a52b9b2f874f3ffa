import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { infoInput } from "../../../rules/inputs/info.js";
import { addDays, instantOf } from "../../../rules/schoolTime.js";
import { useRequestId } from "../../hooks/useRequestId";
import { useWrite } from "../../hooks/useWrite";
import { deleteInfo, publishInfo, replaceInfo } from "../../services/api/info";
import { schoolToday, schoolZone } from "../../services/formats";
import { goBack } from "../../services/navigation";
import { ChipsField, DateTimeField, Form, SubmitButton, TextField } from "../form";
import { Button, confirm, Panel } from "../kit";
import { kindOptions } from "./InfoList";

const tomorrowAt = (time) =>
  new Date(instantOf(addDays(schoolToday(), 1), time, schoolZone())).toISOString();

const valuesOf = ({ kind, title = "", source = "", startsAt, endsAt }) => ({
  kind,
  title,
  body: source,
  startsAt: startsAt ?? tomorrowAt("07:00"),
  endsAt: endsAt ?? startsAt ?? tomorrowAt("09:00"),
});

const toBody = (values) => ({
  ...values,
  endsAt: values.endsAt === values.startsAt ? null : values.endsAt,
});

function DeleteButton({ item }) {
  const { t } = useTranslation();
  const deleting = useWrite(deleteInfo, { onSuccess: () => router.dismissTo("/admin/info") });
  async function ask() {
    const question = {
      title: item.title,
      message: t("info.deleteWarning"),
      action: t("common.delete"),
      tone: "bad",
    };
    if (await confirm(question)) deleting.mutate(item.id);
  }
  return (
    <Button look="danger" label={t("common.delete")} busy={deleting.isPending} onPress={ask} />
  );
}

/** Edits `item`. One with no id, only a `kind`, is new. */
export function InfoForm({ item }) {
  const { t } = useTranslation();
  const publish = useRequestId(publishInfo);
  return (
    <Form
      draftName={`info:${item.id ?? "new"}`}
      initialValues={valuesOf(item)}
      schema={infoInput}
      toBody={toBody}
      onSubmit={item.id ? (body) => replaceInfo(item.id, body) : publish}
      onSaved={({ id }) => (item.id ? goBack("/admin/info") : router.replace(`/info/${id}`))}
    >
      {({ values }) => (
        <Panel>
          <ChipsField
            name="kind"
            label={t("info.kind")}
            options={kindOptions(t)}
            hint={!item.id && values.kind === "announcement" ? t("info.tellsEveryone") : undefined}
          />
          <TextField name="title" label={t("info.itemTitle")} />
          {values.kind === "agenda" ? (
            <>
              <DateTimeField name="startsAt" label={t("info.starts")} />
              <DateTimeField name="endsAt" label={t("info.ends")} />
            </>
          ) : null}
          <TextField name="body" label={t("info.body")} hint={t("info.bodyHint")} lines={10} />
          <SubmitButton label={t(item.id ? "common.save" : "info.publish")} />
          {item.id ? <DeleteButton item={item} /> : null}
        </Panel>
      )}
    </Form>
  );
}
