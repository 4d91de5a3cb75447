import { createApp } from "@/createApp";
import { createStoreBilling } from "@/platform/billing";
import { createPlatform } from "@/platform/createPlatform";
import { registerRootComponent } from "expo";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");

const { ports, views } = createPlatform({ apiUrl });

// createApp also defines the background tasks, so it must run synchronously here.
registerRootComponent(createApp({ ...ports, billing: createStoreBilling() }, views));
