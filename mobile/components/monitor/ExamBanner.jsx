import Maximize from "lucide-react-native/icons/maximize-2";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, font, outlined, space, textSize } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { useWrite } from "../../hooks/useWrite";
import { renewExamToken } from "../../services/api/exams";
import { formatPeriod } from "../../services/formats";
import { Badge, Column, confirm, Detail, Heading, IconButton, Row } from "../kit";

function Token({ exam, onOpen }) {
  const { t } = useTranslation();
  const renewal = useWrite(renewExamToken, { done: t("monitor.token.renewed") });
  const question = {
    title: t("monitor.token.renew"),
    message: t("monitor.token.renewWarning"),
    action: t("monitor.token.renewNow"),
  };
  return (
    <Row gap="none" style={styles.tokenBox}>
      <Column gap="none" style={styles.tokenText}>
        <Detail bold tone="info">
          {t("builder.token")}
        </Detail>
        <Heading selectable style={[styles.token, useWide() && styles.wideToken]}>
          {exam.accessToken}
        </Heading>
      </Column>
      <IconButton label={t("monitor.token.show")} icon={Maximize} onPress={() => onOpen("token")} />
      <IconButton
        label={t("monitor.token.renew")}
        icon={RefreshCw}
        disabled={renewal.isPending}
        onPress={async () => (await confirm(question)) && renewal.mutate(exam.id)}
      />
    </Row>
  );
}

export function ExamBanner({ board: { exam, students }, isLive, onOpen }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const Frame = isWide ? Row : Column;
  const needsToken =
    exam.status === "published" || students.some(({ makeUp, attempt }) => makeUp && !attempt);
  return (
    <Frame gap="sm">
      <Column grow={isWide} gap="xs">
        <Heading>{exam.title}</Heading>
        <Row wrap>
          <Detail>{formatPeriod(exam.opensAt, exam.closesAt)}</Detail>
          <Badge
            tone={isLive ? "good" : "warn"}
            label={t(isLive ? "monitor.live" : "monitor.polling")}
          />
        </Row>
      </Column>
      {needsToken ? <Token exam={exam} onOpen={onOpen} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  tokenBox: { ...outlined, backgroundColor: color.paper, padding: space.xs },
  tokenText: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  token: { fontFamily: font.bold, fontSize: textSize.xxl, letterSpacing: space.xs },
  wideToken: { fontSize: textSize.wordmark },
});
