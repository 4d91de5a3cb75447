import type { ReactNode } from "react";
import { useAppStatus, useSimulatorState } from "../simulatorContext";
import { HomeScreen } from "./HomeScreen";
import { NotificationBanner } from "./NotificationBanner";
import { PermissionPrompt } from "./PermissionPrompt";
import "./screen.css";
import { StatusBar } from "./StatusBar";

/** Draws the app, and above it and its modals everything that belongs to the system. */
export function PhoneScreen(): ReactNode {
  const App = useSimulatorState((state) => state.App);
  const isAppVisible = useAppStatus() === "foreground";

  return (
    <>
      <main className="screen-layer app-layer" inert={!isAppVisible}>
        {/* eslint-disable-next-line react-hooks/static-components -- Each launch creates a root. */}
        {App && <App />}
      </main>
      <section className="screen-layer system-layer simulator-ui" aria-label="Phone system">
        {!isAppVisible && <HomeScreen />}
        <StatusBar />
        <NotificationBanner />
        {isAppVisible && <PermissionPrompt />}
        <div className="home-indicator" />
      </section>
    </>
  );
}
