import { colors } from "@/config/theme";
import { AccountContext } from "@/context/accountContext";
import { QueryProvider } from "@/context/QueryProvider";
import { useRuntime } from "@/context/runtimeContext";
import { StorageErrorScreen } from "@/screens/startup/StorageErrorScreen";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AccountNavigator } from "./AccountNavigator";
import { AuthNavigator } from "./AuthNavigator";

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.navy } };

export function RootNavigator(): ReactNode {
  const { auth } = useRuntime();
  const { status, account } = useStore(auth.store);
  return (
    <SafeAreaProvider>
      <QueryProvider key={status}>
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
          {status === "storageUnreadable" && <StorageErrorScreen onRetry={auth.restoreAccount} />}
          {(status === "signedOut" || status === "tokenExpired") && <AuthNavigator />}
          {status === "signedIn" && (
            <AccountContext value={account}>
              <AccountNavigator />
            </AccountContext>
          )}
        </NavigationContainer>
      </QueryProvider>
    </SafeAreaProvider>
  );
}
