import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, radius, size, space } from "../../constants/tokens";
import { formatDateTime } from "../../services/formats";
import { useProfile } from "../../stores/session";
import { Body, Column, Detail } from "../kit";

export function Messages({ messages }) {
  const { t } = useTranslation();
  const { id } = useProfile();
  return (
    <Column gap="sm" role="log">
      {messages.map((message) => (
        <Column
          key={message.id}
          gap="none"
          style={[styles.bubble, message.senderId === id && styles.own]}
        >
          <Detail bold tone="info">
            {message.senderName ?? t("common.roles.counselor")}
          </Detail>
          <Body>{message.text}</Body>
          <Detail>{formatDateTime(message.createdAt)}</Detail>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "88%",
    padding: space.sm + space.xs,
    borderWidth: size.line,
    borderRadius: radius.md,
    borderColor: color.navy,
    backgroundColor: color.paper,
  },
  own: { alignSelf: "flex-end", backgroundColor: color.navyTint },
});
