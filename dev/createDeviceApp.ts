import { createApp } from "@/createApp";
import { createPlatform } from "@/platform/createPlatform";
import Constants from "expo-constants";
import type { ComponentType } from "react";
import { createDevStoreClient } from "./store/client";

/** For a development build on a phone: the real adapters with the stand-in store. */
export function createDeviceApp(): ComponentType {
  // The dev backend runs on the computer that serves this bundle.
  const [hostname] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
  const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
  const { ports, views } = createPlatform({ apiUrl });
  const { billing } = createDevStoreClient({ apiUrl, storeAccountId: "device" });
  return createApp({ ...ports, billing }, views);
}
