import { useKeepAwake } from "expo-keep-awake";
import { lazy, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { MINUTE } from "../../../rules/schoolTime.js";
import { color, radius, size, space, textSize } from "../../constants/tokens";
import { useRotatingCode } from "../../hooks/useRotatingCode";
import { loadQrDrawing } from "../../services/attendance/loadQrDrawing";
import { formatDay, formatTime } from "../../services/formats";
import { useSchool } from "../../stores/session";
import { Body, Column, Heading, Notice, Title } from "../kit";

const QrCode = lazy(loadQrDrawing);

/** The screen at the gate. It knows only its link, and can do nothing but show the code. */
export function GateDisplay({ displayKey }) {
  const { t } = useTranslation();
  const { now, name, code, isRevoked, isOffline } = useRotatingCode(displayKey);
  const { width, height } = useWindowDimensions();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isLandscape = width > height;
  const side = Math.round(
    isLandscape ? Math.min(height * 0.8, width * 0.5) : Math.min(width * 0.88, height * 0.52),
  );
  const trouble = (isRevoked && "revoked") || (isOffline && !code && "noCodes");
  const spinner = (
    <ActivityIndicator color={color.navy} size="large" aria-label={t("common.loading")} />
  );
  return (
    <View role="main" style={[styles.page, isLandscape && styles.landscape]}>
      <Column gap="sm" style={styles.words}>
        <Heading center tone="light">
          {useSchool().name}
        </Heading>
        <Title center tone="light" style={styles.place}>
          {name ?? t("common.tabs.attendance")}
        </Title>
        <Heading center tone="light" style={styles.clock}>
          {formatTime(now)}
        </Heading>
        <Body center tone="light">
          {formatDay(now)}
        </Body>
        <Body center bold tone="light">
          {t("attendance.display.prompt")}
        </Body>
        {isOffline && code ? (
          <Notice tone="warn" message={t("attendance.display.offline")} />
        ) : null}
      </Column>
      <Column gap="sm">
        <View style={[styles.card, { width: side, height: side }]}>
          {trouble ? (
            <Heading center role="alert" style={styles.trouble}>
              {t(`attendance.display.${trouble}`)}
            </Heading>
          ) : null}
          {code ? (
            <Suspense fallback={spinner}>
              <View role="img" aria-label={t("attendance.display.code")}>
                <QrCode value={code} size={side - 2 * space.sm} quietZone={side / 12} />
              </View>
            </Suspense>
          ) : (
            !trouble && spinner
          )}
        </View>
        {code ? (
          <View style={[styles.timeLeft, { width: side * (1 - (now % MINUTE) / MINUTE) }]} />
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
    padding: space.md,
    backgroundColor: color.navy,
  },
  landscape: { flexDirection: "row" },
  words: { flexShrink: 1, padding: space.sm },
  place: { fontSize: textSize.xxl },
  clock: { fontSize: textSize.poster },
  card: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.lg,
    backgroundColor: color.white,
  },
  trouble: { padding: space.lg },
  timeLeft: { height: space.sm, borderRadius: size.outline, backgroundColor: color.sky },
});
