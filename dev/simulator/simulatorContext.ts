import { createContext, use } from "react";
import { useStore } from "zustand";
import type { AppStatus } from "../phone/appHost";
import type { PhoneState } from "../phone/phoneState";
import type { Simulator, SimulatorState } from "./createSimulator";

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (simulator === null) throw new Error("useSimulator requires a SimulatorContext provider");
  return simulator;
}

export function useSimulatorState<Value>(selectValue: (state: SimulatorState) => Value): Value {
  return useStore(useSimulator().store, selectValue);
}

export function usePhoneState(): PhoneState {
  return useStore(useSimulator().phone.store);
}

export function useAppStatus(): AppStatus {
  return useStore(useSimulator().phone.app.statusStore).status;
}
