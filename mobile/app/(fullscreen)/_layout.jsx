import { Stack } from "expo-router";

/** Pages with no drawer and no swipe back, such as the exam runner. */
export default function FullscreenLayout() {
  return <Stack screenOptions={{ headerShown: false, gestureEnabled: false }} />;
}
