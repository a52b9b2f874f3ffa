import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { useGuard } from "../../hooks/useGuard";
import { useSitting } from "../../hooks/useSitting";
import { attemptResult } from "../../services/api/attempts";
import { feelSuccess, feelWarning } from "../../services/feedback";
import { queryClient, refreshReads } from "../../services/queryCache";
import { useProfile } from "../../stores/session";
import { Button, Column, Detail, Heading, Notice, Row } from "../kit";
import { Countdown } from "./Countdown";
import { Cover } from "./Cover";
import { Desk } from "./Desk";
import { nameOfViolation, Pause } from "./Pause";
import { OfflineNotice } from "./SaveStatus";

function Warning({ violations, violationsLeft: count }) {
  const { t } = useTranslation();
  useEffect(() => void feelWarning(), [count]);
  const message = `${nameOfViolation(t, violations.at(-1))}. ${t("runner.violationsLeft", { count })}`;
  return <Notice tone="bad" message={message} />;
}

function useResultAtTheEnd(sitting, isFinished) {
  useEffect(() => {
    if (!isFinished) return;
    feelSuccess();
    queryClient.removeQueries(attemptResult(sitting.attemptId));
    router.replace(`/results/${sitting.attemptId}`);
    // A teacher may reopen it, and the next runner must then ask the server.
    sitting.store.setState({ attempt: undefined });
  }, [sitting, isFinished]);
  useEffect(() => () => void refreshReads("/exams"), []);
}

export function Runner({ sitting, hasLostClaim }) {
  const { t } = useTranslation();
  const { name } = useProfile();
  const standing = useSitting(sitting);
  const { phase, attempt, paper, violations, violationsLeft } = standing;
  const isOpen = phase === "answering";
  const { awayCause, comeBack } = useGuard(sitting, isOpen, hasLostClaim);
  useResultAtTheEnd(sitting, phase === "finished");
  const isWarned = isOpen && violations.length > 0 && violationsLeft < attempt.maxViolations;
  return (
    <>
      {attempt ? (
        <Row role="banner" style={styles.header}>
          <Column grow gap="none">
            <Heading role="heading" aria-level={1} numberOfLines={1}>
              {attempt.title}
            </Heading>
            <Detail numberOfLines={1}>{name}</Detail>
          </Column>
          <Countdown attempt={attempt} />
        </Row>
      ) : null}
      {attempt ? <OfflineNotice sitting={sitting} /> : null}
      {isWarned ? (
        <Warning violations={violations} violationsLeft={Math.max(1, violationsLeft)} />
      ) : null}
      {isOpen ? (
        <Desk sitting={sitting} paper={paper} isHidden={Boolean(awayCause)} />
      ) : (
        <Pause standing={standing} />
      )}
      {isOpen && awayCause ? (
        <Cover
          icon={EyeOff}
          tone="warn"
          title={t("runner.away.title")}
          message={t(
            awayCause === "split_screen" ? "runner.away.split_screen" : "runner.away.other",
          )}
        >
          <Button label={t("runner.comeBack")} onPress={comeBack} />
        </Cover>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
});
