import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, size, space, textSize } from "../../constants/tokens";
import { formatDay, schoolToday } from "../../services/formats";
import { useProfile, useSchool } from "../../stores/session";
import { Body, Column, Detail, Row, Title } from "../kit";
import { Emblem } from "../shell/Emblem";

export function Masthead() {
  const { t } = useTranslation();
  const { name, className } = useProfile();
  return (
    <Column gap="sm">
      <Row gap="md" style={styles.wordmark}>
        <Emblem diameter={size.header} />
        <Title aria-level={2} style={styles.schoolName}>
          {useSchool().name}
        </Title>
      </Row>
      <Row between wrap gap="xs">
        <Body bold tone="info">
          {[t("common.greeting", { name }), className].filter(Boolean).join(" · ")}
        </Body>
        <Detail>{formatDay(schoolToday())}</Detail>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  wordmark: { paddingBottom: space.sm, borderBottomWidth: size.outline, borderColor: color.navy },
  schoolName: { fontSize: textSize.xxl },
});
