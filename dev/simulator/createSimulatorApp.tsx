import { FONT_ASSETS } from "@/config/fontAssets";
import { loadAsync } from "expo-font";
import { Suspense, use, type ComponentType } from "react";
import { createSimulator } from "./createSimulator";
import "./page.css";
import { ControlPanel } from "./panel/ControlPanel";
import { PhoneScreen } from "./screen/PhoneScreen";
import { SimulatorContext } from "./simulatorContext";

/** Without a port setting, the backend itself serves the page, as in browser tests. */
function getApiUrl(): string {
  const url = new URL(location.origin);
  url.port = process.env.EXPO_PUBLIC_DEV_API_PORT || url.port;
  return url.origin;
}

export function createSimulatorApp(): ComponentType {
  const startup = Promise.all([createSimulator(getApiUrl()), loadAsync(FONT_ASSETS)]);

  function SimulatorPage() {
    const [simulator] = use(startup);
    return (
      <SimulatorContext value={simulator}>
        <PhoneScreen />
        <ControlPanel />
      </SimulatorContext>
    );
  }

  return function SimulatorApp() {
    return (
      <Suspense>
        <SimulatorPage />
      </Suspense>
    );
  };
}
