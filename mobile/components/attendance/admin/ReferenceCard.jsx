import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWrite } from "../../../hooks/useWrite";
import { recentSelfies, setReference } from "../../../services/api/attendanceAdmin";
import { formatDateTime } from "../../../services/formats";
import { useProfile } from "../../../stores/session";
import { Badge, Button, Column, Detail, Dialog, Loaded, Panel, Row, Tap } from "../../kit";
import { Selfie } from "../Selfie";

function Chooser({ person, choose, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      wide
      title={person.name}
      message={t("attendanceAdmin.chooseReference")}
      onClose={onClose}
    >
      <Loaded query={useQuery(recentSelfies(person.id))}>
        {({ items }) => (
          <Row wrap top>
            {items.map(({ id, selfieKey, scannedAt }) => (
              <Tap key={id} onPress={() => choose(selfieKey)} style={styles.choice}>
                <Selfie selfieKey={selfieKey} caption={formatDateTime(scannedAt)} />
              </Tap>
            ))}
          </Row>
        )}
      </Loaded>
      <Button
        look="outlined"
        label={t("attendanceAdmin.useNextSelfie")}
        onPress={() => choose(null)}
      />
      <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

export function ReferenceCard({ person }) {
  const { t } = useTranslation();
  const { id, name, referenceKey, confirmedAt, consent } = person;
  const isOwn = useProfile().id === id;
  const [isChoosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const { mutate, isPending } = useWrite((selfieKey) => setReference(id, selfieKey), {
    done: t("common.saved"),
    refreshes: ["/attendance"],
    onSuccess: close,
  });
  const state = confirmedAt ? "confirmed" : "unconfirmed";
  return (
    <Panel title={name}>
      <Row top gap="md">
        {referenceKey ? (
          <Selfie selfieKey={referenceKey} caption={t("attendance.reference")} />
        ) : null}
        <Column grow gap="sm">
          <Row>
            <Badge
              tone={confirmedAt ? "good" : "warn"}
              label={t(`attendance.referenceStates.${referenceKey ? state : "none"}`)}
            />
          </Row>
          {consent === "declined" ? <Detail>{t("attendance.flags.compare_by_eye")}</Detail> : null}
          {isOwn ? <Detail>{t("attendanceAdmin.ownRecord")}</Detail> : null}
          {!isOwn && referenceKey && !confirmedAt ? (
            <Button
              small
              label={t("attendanceAdmin.confirm")}
              busy={isPending}
              onPress={() => mutate(referenceKey)}
            />
          ) : null}
          {!isOwn && referenceKey ? (
            <Button
              small
              look="outlined"
              label={t("attendanceAdmin.replace")}
              onPress={() => setChoosing(true)}
            />
          ) : null}
        </Column>
      </Row>
      {isChoosing ? <Chooser person={person} choose={mutate} onClose={close} /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ choice: { width: "30%", flexDirection: "row" } });
