import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isUnmarked } from "../../../../rules/markingOrder.js";
import { size } from "../../../constants/tokens";
import { formatNumber } from "../../../services/formats";
import { Field, NumberBox } from "../../form";
import { Button, Column, Detail, Row } from "../../kit";

/** Pinned, so that the box stays under the teacher's fingers however long the essay is. */
export function PointsBar({ flow, essays, boxRef }) {
  const { t } = useTranslation();
  const { question, points } = flow.current;
  const marked = essays.filter((essay) => !isUnmarked(essay)).length;
  const label = t("grading.marking.points", { max: question.points });
  return (
    <Field error={flow.problem}>
      <Row between>
        <Detail bold tone="info">
          {label}
        </Detail>
        <Detail aria-live="polite">
          {t("grading.marking.progress", { marked, total: essays.length })}
        </Detail>
      </Row>
      <Row>
        <NumberBox
          ref={boxRef}
          label={label}
          placeholder={points === null ? "" : formatNumber(points)}
          value={flow.points}
          isInvalid={Boolean(flow.problem)}
          onChange={(typed) => flow.type({ points: typed })}
          onSubmitEditing={flow.advance}
          blurOnSubmit={false}
          enterKeyHint="next"
          autoComplete="off"
          style={styles.box}
        />
        <Column grow>
          <Button label={t("grading.marking.next")} onPress={flow.advance} />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { width: 2 * size.header } });
