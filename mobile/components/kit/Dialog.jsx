import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { color, outlined, size, space, tone as tones, width } from "../../constants/tokens";
import { Column } from "./Layout";
import { TONE_ICONS } from "./Notice";
import { Body, Title } from "./Typography";

/**
 * Render it while it is open. `tone` gives it a large icon. On Android a Modal takes the app's
 * focus, so the exam runner passes `inView` and places the dialog last in its own root view.
 * `footer` stays in view while the rest scrolls.
 */
export function Dialog({
  title,
  message,
  tone,
  icon: Icon = TONE_ICONS[tone],
  onClose,
  inView,
  wide,
  footer,
  children,
}) {
  const sheet = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[styles.box, wide && styles.wide]}
        {...(inView && { role: "dialog", "aria-modal": true, "aria-label": title })}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column style={styles.content}>
            {Icon ? (
              <Icon
                color={tones[tone ?? "info"].text}
                size={size.header}
                style={styles.icon}
                aria-hidden
              />
            ) : null}
            <Title center aria-level={2}>
              {title}
            </Title>
            {message ? <Body center>{message}</Body> : null}
            {children}
          </Column>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
  if (inView) return sheet;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      {sheet}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: color.scrim,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
  },
  box: {
    ...outlined,
    backgroundColor: color.cream,
    width: "100%",
    maxWidth: width.dialog,
    maxHeight: "90%",
  },
  wide: { maxWidth: width.reading },
  content: { padding: space.md },
  footer: { padding: space.sm, gap: space.sm, borderTopWidth: size.line, borderColor: color.rule },
  icon: { alignSelf: "center" },
});
