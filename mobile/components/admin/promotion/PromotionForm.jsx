import { useState } from "react";
import { useTranslation } from "react-i18next";
import { previewPromotion } from "../../../services/api/admin";
import { Form, SubmitButton } from "../../form";
import { Body, Empty } from "../../kit";
import { nextYearsNames, planOf, usualChoices } from "./choices";
import { ClassChoices } from "./ClassChoices";
import { PromotionPreview } from "./PromotionPreview";

export function PromotionForm({ classes, pupils }) {
  const { t } = useTranslation();
  const [previewed, setPreviewed] = useState(null);
  const names = nextYearsNames(classes);
  if (!classes.length)
    return <Empty message={t("admin.entries.empty")} hint={t("admin.classes.hint")} />;
  return (
    <>
      <Body>{t("admin.promotion.about")}</Body>
      <Form
        draftName={`promotion:${classes[0].id}`}
        initialValues={usualChoices(classes)}
        toBody={(choices) => planOf(choices, classes, pupils)}
        onSubmit={async (plan) => ({ plan, outcome: await previewPromotion(plan) })}
        onSaved={setPreviewed}
      >
        {classes.map((each) => (
          <ClassChoices
            key={each.id}
            classGroup={each}
            names={names}
            pupils={pupils.filter(({ classId }) => classId === each.id)}
          />
        ))}
        <SubmitButton label={t("admin.promotion.preview")} />
      </Form>
      {previewed ? <PromotionPreview {...previewed} onClose={() => setPreviewed(null)} /> : null}
    </>
  );
}
