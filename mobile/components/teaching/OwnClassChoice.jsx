import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ownClasses } from "../../services/api/teaching";
import { formatDate } from "../../services/formats";
import { Select } from "../form";
import { Empty, Loaded } from "../kit";

/** A choice among the teacher's classes that `suit`, their homeroom first. Calls `children(classGroup)`. */
export function OwnClassChoice({ suits = () => true, children }) {
  const { t } = useTranslation();
  const query = useQuery({ ...ownClasses(), select: (classes) => classes.filter(suits) });
  const [chosenId, setChosenId] = useState(null);
  function labelOf({ name, isHomeroom, archivedAt }) {
    if (archivedAt) return t("teaching.archivedIn", { name, date: formatDate(archivedAt) });
    return isHomeroom ? t("teaching.homeroomOf", { name }) : name;
  }
  return (
    <Loaded query={query}>
      {(classes) => {
        const chosen = classes.find(({ id }) => id === chosenId) ?? classes[0];
        if (!chosen)
          return (
            <Empty message={t("teaching.noOwnClasses")} hint={t("teaching.noOwnClassesHint")} />
          );
        return (
          <>
            <Select
              label={t("common.class")}
              options={classes.map((classGroup) => ({
                value: classGroup.id,
                label: labelOf(classGroup),
              }))}
              value={chosen.id}
              onChange={setChosenId}
            />
            {children(chosen)}
          </>
        );
      }}
    </Loaded>
  );
}
