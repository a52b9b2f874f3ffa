import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tabsFor } from "../../constants/tabs";
import { color, radius, size, space, textSize } from "../../constants/tokens";
import { useProfile } from "../../stores/session";
import { Detail, Tap } from "../kit";

const RAISED_INDEX = 2;
const RING = 60;

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, minHeight: size.tabBar + insets.bottom }]}
    >
      {tabsFor(role).map(({ name, label, icon: Icon }, index) => {
        const isCurrent = state.routes[state.index].name === name;
        const isRaised = index === RAISED_INDEX;
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[isRaised ? styles.ring : styles.pill, isCurrent && styles.current]}>
              <Icon
                color={isCurrent || isRaised ? color.navy : color.cream}
                size={size.icon}
                aria-hidden
              />
            </View>
            <Detail
              tone="light"
              bold={isCurrent}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(label)}
            </Detail>
          </Tap>
        );
      })}
    </View>
  );
}

const centred = { alignItems: "center", justifyContent: "center", borderRadius: radius.round };

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: color.navy },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    paddingBottom: space.sm + space.xs,
  },
  pill: { ...centred, width: size.control, height: space.xl },
  ring: {
    ...centred,
    width: RING,
    height: RING,
    marginTop: -space.md,
    borderWidth: space.xs,
    borderColor: color.navy,
    backgroundColor: color.cream,
  },
  current: { backgroundColor: color.sky },
  label: { fontSize: textSize.xs },
});
