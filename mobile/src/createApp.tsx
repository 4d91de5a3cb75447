import { FONT_ASSETS } from "@/config/fontAssets";
import { colors } from "@/config/theme";
import { RuntimeContext } from "@/context/runtimeContext";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { PlatformViews, Ports } from "@/ports/ports";
import { createRuntime } from "@/services/runtime";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ComponentType } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

/** Starts the runtime and returns the root component. An entry point calls it as it loads. */
export function createApp(ports: Ports, views: PlatformViews): ComponentType {
  const runtime = { ...createRuntime(ports), views };
  focusManager.setEventListener((setFocused) => {
    setFocused(ports.lifecycle.isForeground());
    return ports.lifecycle.subscribe(setFocused);
  });
  onlineManager.setEventListener((setOnline) => ports.network.subscribe(setOnline));
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isRestored = useStore(runtime.auth.store, (state) => state.status !== "loading");
    const isReady = isRestored && (areFontsLoaded || fontError !== null);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <RuntimeContext value={runtime}>{isReady && <RootNavigator />}</RuntimeContext>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.navy } });
