import { createContext, use } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, size, space, width } from "../../constants/tokens";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { refreshReads } from "../../services/queryCache";
import { ScreenHeader } from "./ScreenHeader";

const PageFrame = createContext();

/** The padding and width of the screen's content, for a list that does its own scrolling. */
export const usePageFrame = () => use(PageFrame);

/**
 * A page. `isTab` marks the tabs; any other page has a way back, to `backTo` if it was opened by link.
 * `actions` are header icons (`{ label, icon, onPress | href }`), `footer` is pinned, and `full` suits tables.
 */
export function Screen({
  title,
  isTab,
  backTo,
  actions,
  footer,
  full,
  scrolls = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(refreshReads);
  const bounds = [styles.bounds, { maxWidth: full ? width.full : width.reading }];
  const frame = [bounds, styles.content];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScreenHeader title={title} isTab={isTab} backTo={backTo} actions={actions} />
      <View role="main" style={[styles.main, !isTab && { paddingBottom: insets.bottom }]}>
        <PageFrame value={frame}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              contentContainerStyle={frame}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </PageFrame>
        {footer ? (
          <View style={[styles.footer, isTab && styles.aboveRaisedTab]}>
            <View style={[bounds, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.cream },
  main: { flex: 1 },
  bounds: { width: "100%", alignSelf: "center", paddingHorizontal: space.md },
  content: { paddingTop: space.md, paddingBottom: space.xl, gap: space.md },
  footer: { borderTopWidth: size.line, borderColor: color.rule, paddingVertical: space.sm },
  aboveRaisedTab: { paddingBottom: space.lg },
  footerContent: { gap: space.sm },
});
