import type { PlatformViews } from "@/ports/ports";
import type { Runtime } from "@/services/runtime";
import { createContext, use } from "react";

type RuntimeContextValue = Runtime & { views: PlatformViews };

export const RuntimeContext = createContext<RuntimeContextValue | null>(null);

export function useRuntime(): RuntimeContextValue {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}
