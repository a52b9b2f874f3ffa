import { ScrollView, StyleSheet } from "react-native";
import { size, space, tone as tones, width } from "../../constants/tokens";
import { Body, Title } from "../kit";

/** What stands in place of the questions. */
export const Cover = ({ icon: Icon, tone = "info", title, message, children }) => (
  <ScrollView role="alert" contentContainerStyle={styles.content}>
    <Icon color={tones[tone].text} size={size.header} style={styles.icon} aria-hidden />
    <Title center tone={tone} aria-level={2}>
      {title}
    </Title>
    <Body center>{message}</Body>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: width.dialog,
    padding: space.md,
    gap: space.md,
  },
  icon: { alignSelf: "center" },
});
