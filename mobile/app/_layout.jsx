import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmHost } from "../components/kit/confirm";
import { DeadEnd } from "../components/shell/DeadEnd";
import { Toasts } from "../components/shell/Toasts";
import { useLaunch } from "../hooks/useLaunch";
import { useSessionUpkeep } from "../hooks/useSessionUpkeep";
import { useWide } from "../hooks/useWide";
import { persistOptions, queryClient } from "../services/queryCache";
import { useSession } from "../stores/session";

export const ErrorBoundary = ({ retry }) => (
  <DeadEnd message="common.crashed" action="common.retry" onPress={retry} />
);

function Routes() {
  const isSignedIn = useSession((session) => Boolean(session.profile));
  useSessionUpkeep();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen name="(fullscreen)" options={{ gestureEnabled: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/setup" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const isWide = useWide();
  if (!useLaunch()) return null;
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StatusBar style={isWide ? "light" : "dark"} />
        <Routes />
        <ConfirmHost />
        <Toasts />
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
