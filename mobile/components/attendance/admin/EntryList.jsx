import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../../hooks/useWrite";
import { Form, SubmitButton } from "../../form";
import { Button, ButtonRow, Detail, Dialog, ListRow, PagedList, Screen } from "../../kit";

function EntryDialog({
  title,
  entry,
  resource,
  form: { toValues = (values) => values, Fields, ...form },
  onClose,
}) {
  const { t } = useTranslation();
  const removal = useWrite(resource.remove, { onSuccess: onClose });
  return (
    <Dialog title={title} onClose={onClose}>
      <Form
        {...form}
        initialValues={toValues(entry)}
        onSubmit={(body) => resource.save(entry.id, body)}
        onSaved={onClose}
      >
        {({ values }) => (
          <>
            <Fields values={values} />
            <SubmitButton />
            <ButtonRow>
              {entry.id ? (
                <Button
                  look="danger"
                  label={t("common.delete")}
                  busy={removal.isPending}
                  onPress={() => removal.mutate(entry.id)}
                />
              ) : null}
              <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
            </ButtonRow>
          </>
        )}
      </Form>
    </Dialog>
  );
}

/** A page of short entries, each edited in a dialog. `texts` is the key of its title, hint and empty line. */
export function EntryList({ texts, resource, blank, detailOf, form }) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState();
  const title = t(`${texts}.title`);
  return (
    <Screen
      title={title}
      backTo="/admin/attendance"
      scrolls={false}
      footer={<Button icon={Plus} label={t("common.add")} onPress={() => setEntry(blank)} />}
    >
      <PagedList
        pages={resource.pages}
        header={<Detail>{t(`${texts}.hint`)}</Detail>}
        empty={t(`${texts}.empty`)}
        renderRow={(row) => (
          <ListRow heading={row.name} detail={detailOf(row)} onPress={() => setEntry(row)} />
        )}
      />
      {entry ? (
        <EntryDialog
          title={title}
          entry={entry}
          resource={resource}
          form={form}
          onClose={() => setEntry(undefined)}
        />
      ) : null}
    </Screen>
  );
}
