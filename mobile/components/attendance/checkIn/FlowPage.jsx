import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { color, size, space, textSize, tone as tones, width } from "../../../constants/tokens";
import { goBack } from "../../../services/navigation";
import { Body, Column, Heading, IconButton, Row, Title } from "../../kit";

export const leaveFlow = () => goBack("/attendance");

export function FlowPage({ title, children }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <Row role="banner" style={styles.header}>
        <IconButton label={t("common.close")} icon={X} onPress={leaveFlow} />
        <Title>{title}</Title>
      </Row>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

export const Prompt = (text) => (
  <Heading center role="heading" aria-level={2} style={styles.prompt} {...text} />
);

export const Waiting = ({ message }) => (
  <Row role="status" style={styles.waiting}>
    <ActivityIndicator color={color.navy} aria-hidden />
    <Body>{message}</Body>
  </Row>
);

/** A large icon over a headline, for how a step ended. */
export const Verdict = ({ icon: Icon, tone, title, message }) => (
  <Column gap="sm" role="alert" style={styles.verdict}>
    <Icon color={tones[tone].text} size={size.tabBar} aria-hidden />
    <Prompt>{title}</Prompt>
    {message ? <Body center>{message}</Body> : null}
  </Column>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.cream },
  header: {
    minHeight: size.header,
    paddingHorizontal: space.sm,
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: width.dialog,
    padding: space.md,
    gap: space.md,
  },
  prompt: { fontSize: textSize.xxl },
  waiting: { justifyContent: "center" },
  verdict: { alignItems: "center" },
});
