import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../../hooks/useWrite";
import {
  changePerson,
  clearThrottle,
  erasePerson,
  exportPerson,
} from "../../../services/api/admin";
import { saveFile } from "../../../services/localFiles";
import { useProfile } from "../../../stores/session";
import { Button, ButtonRow, confirm, Detail, Panel } from "../../kit";

/** A button that sends one request. With `warns`, it first asks, in the words of `people.actions.<name>`. */
function Action({ name, person, send, warns, ...options }) {
  const { t } = useTranslation();
  const words = (part) => t(`people.actions.${name}.${part}`, { name: person.name });
  const write = useWrite(() => send(person.id), { done: words("done"), ...options });
  async function press() {
    if (
      !warns ||
      (await confirm({
        title: words("title"),
        message: words("warning"),
        action: words("label"),
        tone: "bad",
      }))
    )
      write.mutate();
  }
  return (
    <Button
      look={warns ? "danger" : "outlined"}
      label={words("label")}
      busy={write.isPending}
      onPress={press}
    />
  );
}

export function PersonControls({ person }) {
  const { t } = useTranslation();
  const { id, active, signIn } = person;
  const isOther = useProfile().id !== id;
  const hasPasscode = signIn !== "no_passcode";
  const saveExport = async () => saveFile(await exportPerson(id), `${person.name}.zip`);
  return (
    <>
      <ButtonRow>
        <Button label={t("common.edit")} href={`/admin/people/${id}/edit`} />
        <Action
          name={active ? "deactivate" : "reactivate"}
          warns={active}
          person={person}
          send={() => changePerson(id, { active: !active })}
        />
      </ButtonRow>
      {active && isOther ? (
        <Panel title={t("people.fields.signIn")}>
          <ButtonRow>
            <Button
              look={hasPasscode ? "outlined" : "filled"}
              label={t(hasPasscode ? "people.resetPasscode" : "people.makeCard")}
              href={`/admin/cards?person=${id}`}
            />
            {hasPasscode && <Action name="unblock" person={person} send={clearThrottle} />}
          </ButtonRow>
        </Panel>
      ) : null}
      <Panel title={t("people.personalData")}>
        <Detail>{t("people.personalDataHint")}</Detail>
        <ButtonRow>
          <Button look="outlined" label={t("auditLog.title")} href={`/admin/log?personId=${id}`} />
          <Action name="export" person={person} send={saveExport} refreshes={false} />
          {!active && (
            <Action
              warns
              name="erase"
              person={person}
              send={erasePerson}
              onSuccess={() => router.dismissTo("/admin/people")}
            />
          )}
        </ButtonRow>
      </Panel>
    </>
  );
}
