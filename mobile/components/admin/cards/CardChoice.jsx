import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  CARD_SCOPES,
  cardGroupOf,
  cardHolders,
  CLASSLESS,
  EMPLOYEES,
} from "../../../../rules/loginCards.js";
import { activePeople, personById } from "../../../services/api/admin";
import { useProfile } from "../../../stores/session";
import { Field } from "../../form";
import { Body, Button, Chips, confirm, Empty, Loaded, Notice, Panel } from "../../kit";

/** Asks first if anyone would lose a passcode that they have. */
function MakeButton({ holders, onChosen }) {
  const { t } = useTranslation();
  const count = holders.filter(({ signIn }) => signIn !== "no_passcode").length;
  async function press() {
    const question = {
      title: t("people.cards.replace", { count }),
      message: t("people.cards.replaceHint"),
      action: t("people.resetPasscode"),
    };
    if (!count || (await confirm(question))) onChosen(holders);
  }
  return (
    <Button
      label={t("people.cards.make", { count: holders.length })}
      disabled={!holders.length}
      onPress={press}
    />
  );
}

function groupOptions(people, t) {
  const present = new Map(people.map((person) => [cardGroupOf(person), person.className]));
  const classes = [...present]
    .filter(([, label]) => label)
    .map(([value, label]) => ({ value, label }));
  const others = [CLASSLESS, EMPLOYEES]
    .filter((value) => present.has(value))
    .map((value) => ({ value, label: t(`people.cards.${value}`) }));
  return [...classes.sort((a, b) => a.label.localeCompare(b.label)), ...others];
}

function GroupChoice({ people, onChosen }) {
  const { t } = useTranslation();
  const [groups, setGroups] = useState([]);
  const [scope, setScope] = useState(CARD_SCOPES[0]);
  const options = groupOptions(people, t);
  const everyGroup = options.map(({ value }) => value);
  const holders = cardHolders(people, {
    groups: everyGroup.filter((group) => groups.includes(group)),
    scope,
  });
  if (!people.length) return <Empty message={t("people.empty")} hint={t("people.emptyHint")} />;
  return (
    <Panel title={t("people.cards.forWhom")}>
      <Body>{t("people.cards.about")}</Body>
      <Chips label={t("common.class")} options={options} value={groups} onChange={setGroups} />
      <Button
        small
        look="outlined"
        label={t("people.cards.chooseAll")}
        onPress={() => setGroups(everyGroup)}
      />
      <Field label={t("people.cards.scope")} hint={t(`people.cards.scopeHints.${scope}`)}>
        <Chips
          label={t("people.cards.scope")}
          options={CARD_SCOPES.map((value) => ({
            value,
            label: t(`people.cards.scopes.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      </Field>
      {groups.length && !holders.length ? <Notice message={t("people.cards.nobody")} /> : null}
      <MakeButton holders={holders} onChosen={onChosen} />
    </Panel>
  );
}

export function ClassChoice({ onChosen }) {
  const { id: ownId } = useProfile();
  return (
    <Loaded query={useQuery(activePeople())}>
      {(people) => (
        <GroupChoice people={people.filter(({ id }) => id !== ownId)} onChosen={onChosen} />
      )}
    </Loaded>
  );
}

export function OnePersonChoice({ personId, onChosen }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useQuery(personById(personId))}>
      {(person) => (
        <Panel title={person.name}>
          <Body>{t("people.cards.about")}</Body>
          <MakeButton holders={[person]} onChosen={onChosen} />
        </Panel>
      )}
    </Loaded>
  );
}
