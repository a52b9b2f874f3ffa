import { Drawer } from "expo-router/drawer";
import { StyleSheet } from "react-native";
import { Notices } from "../../components/shell/Notices";
import { Sidebar } from "../../components/shell/Sidebar";
import { hasDrawer } from "../../constants/menu";
import { color, size } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { useProfile } from "../../stores/session";

export default function DrawerLayout() {
  const { role } = useProfile();
  const drawerType = useWide() ? "permanent" : "front";
  return (
    <>
      <Notices />
      <Drawer
        drawerContent={(drawer) => <Sidebar {...drawer} />}
        screenOptions={{
          headerShown: false,
          drawerType,
          swipeEnabled: hasDrawer(role),
          drawerStyle: styles.drawer,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: size.sidebar,
    backgroundColor: color.cream,
    borderRightWidth: size.outline,
    borderRightColor: color.navy,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
});
