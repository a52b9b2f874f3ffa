import { useFormikContext } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, size, space } from "../../../constants/tokens";
import { NumberBox } from "../../form";
import { Body, Column, Detail, Row } from "../../kit";
import { selectsOnFocus } from "./selectsOnFocus";

/** A box for each student. The form holds only what was typed, over the stored scores. Enter moves down, and at the end saves. */
export function ScoreRows({ rows }) {
  const { t } = useTranslation();
  const { values, errors, setFieldValue, submitForm, isSubmitting } = useFormikContext();
  const boxes = useRef([]);
  return (
    <Column gap="none">
      {rows.map(({ studentId, name, score, status }, index) => {
        const error = errors.scores?.[studentId];
        return (
          <Row key={studentId} style={styles.row}>
            <Column grow gap="none">
              <Body>{name}</Body>
              {status === "published" ? (
                <Detail tone="good">{t("grading.published")}</Detail>
              ) : null}
              {error ? (
                <Detail role="alert" tone="bad">
                  {error}
                </Detail>
              ) : null}
            </Column>
            <NumberBox
              ref={(box) => void (boxes.current[index] = box)}
              label={name}
              value={studentId in values.scores ? values.scores[studentId] : score}
              isInvalid={Boolean(error)}
              editable={!isSubmitting}
              onChange={(typed) => setFieldValue(`scores.${studentId}`, typed)}
              onSubmitEditing={() =>
                boxes.current[index + 1] ? boxes.current[index + 1].focus() : submitForm()
              }
              blurOnSubmit={false}
              enterKeyHint="next"
              {...selectsOnFocus}
              style={styles.box}
            />
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderBottomWidth: size.line, borderColor: color.rule },
  box: { width: 2 * size.control },
});
