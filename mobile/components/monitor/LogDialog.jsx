import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { actionLogOf } from "../../services/api/proctoring";
import { Button, Column, Dialog, Empty, Loaded } from "../kit";
import { Moment } from "./Moment";
import { deedOf, joined, namesOf } from "./wording";

export function LogDialog({ exam, onClose }) {
  const { t } = useTranslation();
  const query = useQuery(actionLogOf(exam.id));
  return (
    <Dialog wide title={t("monitor.log")} onClose={onClose}>
      <Loaded query={query}>
        {({ items }) => (
          <Column gap="none">
            {items.length ? null : <Empty message={t("monitor.emptyLog")} />}
            {[...items].reverse().map((entry) => (
              <Moment
                key={entry.id}
                at={entry.at}
                title={joined(deedOf(entry), namesOf(entry.people))}
                detail={joined(entry.actorName, entry.reason)}
              />
            ))}
          </Column>
        )}
      </Loaded>
      <Button look="outlined" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
