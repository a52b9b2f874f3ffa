import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signInNameOf } from "../../../../rules/loginCards.js";
import { ROLES } from "../../../../rules/roles.js";
import { peoplePages } from "../../../services/api/admin";
import { allClasses } from "../../../services/api/school";
import { Select } from "../../form";
import { Badge, Empty, ListRow, PagedList } from "../../kit";

const INACTIVE = "inactive";

/** A group is a role, a class's id or the deactivated. With none, a search also finds the deactivated. */
function filtersFor(group, search) {
  if (!group) return { search, active: search ? undefined : true };
  if (group === INACTIVE) return { search, active: false };
  return { search, active: true, [ROLES.includes(group) ? "role" : "classId"]: group };
}

function PersonRow({ person }) {
  const { t } = useTranslation();
  const state = person.active
    ? person.signIn === "no_passcode" && t("people.signIn.no_passcode")
    : t("people.inactive");
  return (
    <ListRow
      href={`/admin/people/${person.id}`}
      heading={person.name}
      detail={[t(`common.roles.${person.role}`), person.className, signInNameOf(person)]
        .filter(Boolean)
        .join(" · ")}
      badges={state && <Badge tone={person.active ? "warn" : "quiet"} label={state} />}
    />
  );
}

export function PeopleList({ initialGroup = null }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState(initialGroup);
  const { data: classes = [] } = useQuery(allClasses());
  const groups = [
    ...ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) })),
    ...classes.map(({ id, name }) => ({ value: id, label: `${t("common.class")} ${name}` })),
    { value: INACTIVE, label: t("people.inactive") },
  ];
  return (
    <PagedList
      searchable
      pages={(search) => peoplePages(filtersFor(group, search))}
      header={
        <Select
          label={t("people.show")}
          none={t("people.everyone")}
          options={groups}
          value={group}
          onChange={setGroup}
        />
      }
      renderRow={(person) => <PersonRow person={person} />}
      empty={<Empty message={t("people.empty")} hint={t("people.emptyHint")} />}
    />
  );
}
