import Ban from "lucide-react-native/icons/ban";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { SECOND } from "../../../rules/schoolTime.js";
import { color } from "../../constants/tokens";
import { formatTime } from "../../services/formats";
import { goBack } from "../../services/navigation";
import { Button, Column, Notice } from "../kit";
import { Cover } from "./Cover";

const LOOKS = {
  locked: { icon: Lock, tone: "bad" },
  timeUp: { icon: Hourglass },
  submitting: { icon: CloudUpload },
};

export const nameOfViolation = (t, { kind, cause }) =>
  t(cause ? `violations.causes.${cause}` : `violations.kinds.${kind}`);

function Reasons({ violations }) {
  const { t } = useTranslation();
  function describe(violation) {
    const number = Math.round(violation.durationMs / SECOND);
    const length = number > 0 && t("runner.seconds", { number });
    return [formatTime(violation.at), nameOfViolation(t, violation), length]
      .filter(Boolean)
      .join(" · ");
  }
  return (
    <Column gap="xs">
      {violations.map((violation) => (
        <Notice key={violation.id} tone="warn" message={describe(violation)} />
      ))}
    </Column>
  );
}

/** Every phase of the runner in which no question shows. */
export function Pause({ standing: { phase, refusal, violations, attempt, isOffline } }) {
  const { t } = useTranslation();
  const leave = <Button look="outlined" label={t("common.back")} onPress={() => goBack()} />;
  if (phase === "blocked") {
    return (
      <Cover icon={Ban} tone="bad" title={t("runner.blocked")} message={refusal.message}>
        {leave}
      </Cover>
    );
  }
  if (LOOKS[phase]) {
    return (
      <Cover
        {...LOOKS[phase]}
        title={t(`runner.${phase}.title`)}
        message={t(`runner.${phase}.message`)}
      >
        {phase === "locked" ? (
          <Reasons violations={violations.slice(-attempt.maxViolations)} />
        ) : null}
        {leave}
      </Cover>
    );
  }
  if (isOffline)
    return (
      <Cover icon={CloudOff} title={t("runner.unreachable")} message={t("common.noConnection")}>
        {leave}
      </Cover>
    );
  return (
    <ActivityIndicator
      size="large"
      color={color.navy}
      aria-label={t("common.loading")}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
