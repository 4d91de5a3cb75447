import type { Lifecycle } from "@/ports/lifecycle";
import * as BackgroundTask from "expo-background-task";
import { AppState } from "react-native";
import { PERIODIC_TASK, defineBackgroundTasks } from "./backgroundTasks";

// The minimum of Android's WorkManager. iOS treats it as a lower bound.
const PERIODIC_INTERVAL_MIN = 15;

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === "active",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      listener(state === "active");
    });
    return () => subscription.remove();
  },
  setWakeHandler: defineBackgroundTasks,
  setPeriodicWakesEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(PERIODIC_TASK, { minimumInterval: PERIODIC_INTERVAL_MIN })
      : BackgroundTask.unregisterTaskAsync(PERIODIC_TASK),
};
