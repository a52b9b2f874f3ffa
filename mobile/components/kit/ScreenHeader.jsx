import { DrawerActions } from "@react-navigation/native";
import { useNavigation, usePathname } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Menu from "lucide-react-native/icons/menu";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasDrawer, linksFor } from "../../constants/menu";
import { color, size, space } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { goBack } from "../../services/navigation";
import { useProfile } from "../../stores/session";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Title } from "./Typography";

export function ScreenHeader({ title, isTab, backTo, actions = [] }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const path = usePathname();
  const isWide = useWide();
  const tint = isWide ? color.cream : color.navy;
  const showsBack = !isTab && !(isWide && linksFor(role).some(({ href }) => href === path));
  const showsMenu = isTab && !isWide && hasDrawer(role);
  return (
    <Row
      gap="none"
      role="banner"
      style={[
        styles.header,
        isWide && styles.navy,
        { paddingTop: top, minHeight: size.header + top },
      ]}
    >
      {showsBack ? (
        <IconButton
          label={t("common.back")}
          icon={ArrowLeft}
          tint={tint}
          onPress={() => goBack(backTo)}
        />
      ) : null}
      {showsMenu ? (
        <IconButton
          label={t("common.menu")}
          icon={Menu}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : null}
      <Column grow style={styles.title}>
        <Title tone={isWide ? "light" : "info"} numberOfLines={2}>
          {title}
        </Title>
      </Column>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.label} tint={tint} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm, borderBottomWidth: size.outline, borderColor: color.navy },
  navy: { backgroundColor: color.navy },
  title: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
