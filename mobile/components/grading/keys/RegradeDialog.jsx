import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWrite } from "../../../hooks/useWrite";
import { correctKey, keyPreview } from "../../../services/api/grading";
import { formatNumber } from "../../../services/formats";
import { Field } from "../../form";
import {
  Body,
  Button,
  ButtonRow,
  Column,
  Detail,
  Dialog,
  Loaded,
  Notice,
  Row,
  TextBox,
} from "../../kit";
import { NameList } from "../NameList";

function Preview({ changes, unscored }) {
  const { t } = useTranslation();
  const published = changes.filter(({ isPublished }) => isPublished).length;
  return (
    <Column gap="sm">
      <Body bold center>
        {changes.length
          ? t("grading.keys.changes", { count: changes.length })
          : t("grading.keys.noChanges")}
      </Body>
      {published ? (
        <Notice tone="warn" message={t("grading.keys.published", { count: published })} />
      ) : null}
      {unscored ? <Notice message={t("grading.keys.unscored", { count: unscored })} /> : null}
      {changes.length ? (
        <NameList>
          {changes.map(({ studentId, name, className, from, to }) => (
            <Row key={studentId} between top>
              <Detail>{[name, className].filter(Boolean).join(" · ")}</Detail>
              <Detail bold tone={to !== null && to >= from ? "good" : "bad"} style={styles.scores}>
                {`${formatNumber(from)} → ${formatNumber(to)}`}
              </Detail>
            </Row>
          ))}
        </NameList>
      ) : null}
    </Column>
  );
}

export function RegradeDialog({ title, question, change, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState("");
  const preview = useQuery(keyPreview(question, change));
  const regrade = useWrite(() => correctKey(question, { ...change, reason }), {
    done: t("grading.keys.done"),
    onSuccess: onClose,
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <Loaded query={preview} rows={1}>
        {(effect) => <Preview {...effect} />}
      </Loaded>
      <Field label={t("grading.keys.reason")}>
        <TextBox
          label={t("grading.keys.reason")}
          maxLength={300}
          value={reason}
          onChangeText={setReason}
        />
      </Field>
      {regrade.error ? <Notice tone="bad" message={regrade.error.message} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button
          label={t("grading.keys.regrade")}
          disabled={!preview.isSuccess}
          busy={regrade.isPending}
          onPress={regrade.mutate}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scores: { flexShrink: 0 },
});
