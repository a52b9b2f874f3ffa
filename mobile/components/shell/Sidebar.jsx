import { useDrawerStatus } from "@react-navigation/drawer";
import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { linksFor } from "../../constants/menu";
import { tabsFor } from "../../constants/tabs";
import { color, radius, size, space } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { useProfile, useSchool } from "../../stores/session";
import { Column, Detail, Heading, Row, Tap } from "../kit";
import { Emblem } from "./Emblem";

/** The drawer's content. On a wide screen it stays open and takes the tab bar's place too. */
export function Sidebar({ navigation }) {
  const { t } = useTranslation();
  const { name, role } = useProfile();
  const { top, bottom } = useSafeAreaInsets();
  const school = useSchool();
  const path = usePathname();
  const isWide = useWide();
  const isOpen = useDrawerStatus() === "open";
  const groups = [isWide ? tabsFor(role) : [], linksFor(role)].filter((links) => links.length);
  const [current] = groups
    .flat()
    .filter(({ href }) => path === href || path.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length);

  function open(href) {
    navigation.closeDrawer();
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }

  // A closed drawer is only moved off the screen, where a keyboard would still reach its links.
  if (!isWide && !isOpen) return null;
  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
    >
      <Row style={styles.school}>
        <Emblem diameter={size.control} />
        <Column grow gap="none">
          <Heading>{school.name}</Heading>
          <Detail>{name}</Detail>
        </Column>
      </Row>
      {groups.map((links) => (
        <View key={links[0].href} style={styles.group}>
          {links.map((link) => (
            <Tap
              key={link.href}
              role="link"
              aria-current={link === current ? "page" : undefined}
              onPress={() => open(link.href)}
              style={[styles.link, link === current && styles.current]}
            >
              <link.icon
                color={link === current ? color.cream : color.navy}
                size={size.icon}
                aria-hidden
              />
              <Heading tone={link === current ? "light" : "info"}>{t(link.label)}</Heading>
            </Tap>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  school: { padding: space.md },
  group: { padding: space.sm, borderTopWidth: size.line, borderColor: color.rule },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radius.md,
  },
  current: { backgroundColor: color.navy },
});
