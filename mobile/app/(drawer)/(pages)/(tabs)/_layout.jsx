import { Tabs } from "expo-router";
import { TabBar } from "../../../../components/shell/TabBar";
import { TABS } from "../../../../constants/tabs";
import { useWide } from "../../../../hooks/useWide";
import { useProfile } from "../../../../stores/session";

export default function TabsLayout() {
  const { role } = useProfile();
  const isWide = useWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => (isWide ? null : <TabBar {...bar} />)}
    >
      {TABS.map(({ name, roles }) => (
        <Tabs.Protected key={name} guard={!role || roles.includes(role)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
