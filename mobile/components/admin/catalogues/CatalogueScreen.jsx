import { useInfiniteQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cataloguePages, saveEntry } from "../../../services/api/admin";
import { Form, SubmitButton, TextField } from "../../form";
import { Button, Chips, Dialog, Empty, PagedList, Screen } from "../../kit";
import { EntryRow } from "./EntryRow";
import { CATALOGUES } from "./kinds";

function EntryDialog({ catalogue, entry, onClose }) {
  const { t } = useTranslation();
  const { schema, Fields } = CATALOGUES[catalogue];
  return (
    <Dialog
      title={entry.id ? t("admin.entries.edit", { name: entry.name }) : t(`admin.${catalogue}.add`)}
      onClose={onClose}
    >
      <Form
        initialValues={entry}
        schema={schema}
        onSubmit={(values) => saveEntry(catalogue, entry.id, values)}
        onSaved={onClose}
      >
        <TextField submits autoFocus name="name" label={t("common.name")} />
        {Fields ? <Fields /> : null}
        <SubmitButton />
      </Form>
      <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

/** The one screen of classes, subjects and semesters. */
export function CatalogueScreen({ catalogue }) {
  const { t } = useTranslation();
  const { archives, blank } = CATALOGUES[catalogue];
  const [state, setState] = useState("current");
  const [edited, setEdited] = useState(null);
  const pages = (search) => cataloguePages(catalogue, { state, search });
  const first = useInfiniteQuery(pages()).data?.pages[0].items[0];
  const title = t(`admin.${catalogue}.title`);
  const states = ["current", "archived"].map((value) => ({
    value,
    label: t(`admin.entries.${value}`),
  }));
  return (
    <Screen
      title={title}
      backTo="/admin"
      scrolls={false}
      footer={
        <Button
          icon={Plus}
          label={t(`admin.${catalogue}.add`)}
          onPress={() => setEdited(blank(first))}
        />
      }
    >
      <PagedList
        searchable={archives}
        pages={pages}
        header={
          archives ? (
            <Chips label={title} options={states} value={state} onChange={setState} />
          ) : null
        }
        renderRow={(entry) => (
          <EntryRow catalogue={catalogue} entry={entry} onEdit={() => setEdited(entry)} />
        )}
        empty={
          state === "current" ? (
            <Empty message={t("admin.entries.empty")} hint={t(`admin.${catalogue}.hint`)} />
          ) : (
            t("admin.entries.noneArchived")
          )
        }
      />
      {edited ? (
        <EntryDialog catalogue={catalogue} entry={edited} onClose={() => setEdited(null)} />
      ) : null}
    </Screen>
  );
}
