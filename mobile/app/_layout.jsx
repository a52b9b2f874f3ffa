import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmHost } from "../components/kit/confirm";
import { CrashedPage } from "../components/shell/CrashedPage";
import { Toasts } from "../components/shell/Toasts";
import { useLaunch } from "../hooks/useLaunch";
import { useSessionUpkeep } from "../hooks/useSessionUpkeep";
import { useWide } from "../hooks/useWide";
import { startCrashReports } from "../services/crashReports";
import { persistOptions, queryClient } from "../services/queryCache";
import { useSession } from "../stores/session";

export const ErrorBoundary = CrashedPage;

function Routes() {
  const isSignedIn = useSession((session) => Boolean(session.profile));
  useSessionUpkeep();
  useEffect(() => void startCrashReports(), [isSignedIn]);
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
