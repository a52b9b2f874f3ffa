import { Stack } from "expo-router";

// A page opened by its link still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function PagesLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
