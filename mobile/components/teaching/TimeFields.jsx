import { useTranslation } from "react-i18next";
import { TimeField } from "../form";
import { Row } from "../kit";

/** A lesson's `start` and `end`, under `prefix` in the form's values. */
export function TimeFields({ prefix = "" }) {
  const { t } = useTranslation();
  return (
    <Row top>
      <TimeField grow name={`${prefix}start`} label={t("teaching.start")} />
      <TimeField grow name={`${prefix}end`} label={t("teaching.end")} />
    </Row>
  );
}
