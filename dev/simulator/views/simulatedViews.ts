import { DrawnZoneMap } from "@/components/zone/DrawnZoneMap";
import type { PlatformViews } from "@/ports/ports";
import { AppleSignInButton } from "./AppleSignInButton";
import { AppPicker } from "./AppPicker";

export const SIMULATED_VIEWS: PlatformViews = {
  AppPicker,
  AppleSignInButton,
  HomeMap: DrawnZoneMap,
};
