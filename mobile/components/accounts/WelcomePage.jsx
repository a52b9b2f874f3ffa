import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, radius, space, textSize, width } from "../../constants/tokens";
import { Body, Column, Row, Title } from "../kit";
import { Emblem } from "../shell/Emblem";
import { LanguageChoice } from "./LanguageChoice";

const BANNER = 96;
const EMBLEM = 128;

/** The navy page of sign-in and first set-up. */
export function WelcomePage({ title, subtitle, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[styles.behindStatusBar, { height: top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        <View style={styles.banner}>
          <View style={[styles.bar, styles.upperBar]} />
          <View style={[styles.bar, styles.lowerBar]} />
          <View style={[styles.bar, styles.middleBar]} />
          <View>
            <Emblem diameter={EMBLEM} />
          </View>
        </View>
        <Column style={styles.form}>
          <Column gap="xs">
            <Title center tone="light" style={styles.greeting}>
              {title}
            </Title>
            {subtitle ? (
              <Body center tone="light">
                {subtitle}
              </Body>
            ) : null}
          </Column>
          {children}
          <Row style={styles.languages}>
            <LanguageChoice />
          </Row>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.navy },
  behindStatusBar: { backgroundColor: color.cream },
  content: { flexGrow: 1, justifyContent: "center", paddingTop: space.xl, gap: space.xl },
  banner: {
    height: BANNER,
    backgroundColor: color.cream,
    alignItems: "center",
    justifyContent: "center",
  },
  bar: { position: "absolute", width: "80%", height: space.xl, backgroundColor: color.sky },
  upperBar: { top: space.md, left: 0 },
  lowerBar: { bottom: space.md, right: 0 },
  middleBar: { backgroundColor: color.navy },
  form: { width: "80%", maxWidth: width.dialog, alignSelf: "center" },
  greeting: { fontSize: textSize.xxl },
  languages: {
    alignSelf: "center",
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: color.cream,
  },
});
