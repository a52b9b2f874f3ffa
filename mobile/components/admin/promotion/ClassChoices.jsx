import { useFormikContext } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../form";
import { Button, Panel } from "../../kit";
import { GRADUATES, toClass } from "./choices";

/** Where one class goes, and the pupils who do not go with it. Those stay in view when the rest are folded. */
export function ClassChoices({ classGroup: { id, name }, pupils, names }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const [showsAll, setShowsAll] = useState(false);
  const outcome = (value) => ({ value, label: t(`admin.promotion.choices.${value}`) });
  const classes = names.map((to) => ({
    value: toClass(to),
    label: t("admin.promotion.choices.to", { name: to }),
  }));
  const shown = pupils.filter((pupil) => showsAll || values.pupils[pupil.id]);
  return (
    <Panel title={`${name} · ${t("admin.pupils", { count: pupils.length })}`}>
      <SelectField
        name={`classes.${id}`}
        label={t("admin.promotion.nextYearOf", { name })}
        options={[...classes, outcome(GRADUATES)]}
      />
      {pupils.length ? (
        <Button
          small
          look="outlined"
          aria-expanded={showsAll}
          label={t(showsAll ? "admin.promotion.fold" : "admin.promotion.exceptions", { name })}
          onPress={() => setShowsAll(!showsAll)}
        />
      ) : null}
      {shown.map((pupil) => (
        <SelectField
          key={pupil.id}
          name={`pupils.${pupil.id}`}
          label={[pupil.name, pupil.studentNumber].filter(Boolean).join(" · ")}
          none={t("admin.promotion.choices.withClass")}
          options={[outcome("repeats"), outcome("leaves"), ...classes]}
        />
      ))}
    </Panel>
  );
}
