import { useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formulasIn, textsOf } from "../../../rules/richText.js";
import { color, size, space } from "../../constants/tokens";
import { useSettled } from "../../hooks/useSettled";
import { formulaDrawing } from "../../services/api/formulas";
import { Column, Notice } from "../kit";
import { Field } from "../form";
import { QuestionSheet } from "../questions/QuestionSheet";
import { needsTypesetting } from "../questions/RichText";

const TYPING_PAUSE_MS = 500;

/** While a question has formulas or Arabic, shows how they come out, and names any that cannot be drawn. */
export function TypesetPreview({ question: typed }) {
  const { t } = useTranslation();
  const question = useSettled(typed, TYPING_PAUSE_MS);
  const texts = textsOf(question);
  const drawings = useQueries({ queries: formulasIn(texts).map(formulaDrawing) });
  if (!texts.some(needsTypesetting)) return null;
  const faulty = drawings.map(({ data }) => data).filter((drawing) => drawing?.problem);
  return (
    <Field label={t("questions.asStudentsSee")}>
      {faulty.map(({ tex, problem }) => (
        <Notice key={tex} tone="bad" message={t("questions.undrawn", { tex, problem })} />
      ))}
      <Column style={styles.frame}>
        <QuestionSheet question={{ ...question, kind: "choice", imageUrl: null }} />
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: size.line, borderColor: color.rule, padding: space.sm },
});
