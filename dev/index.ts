/* eslint-disable @typescript-eslint/no-require-imports -- Each branch loads code that crashes on the other platform, and background tasks must be defined synchronously. */
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

if (Platform.OS === "web") {
  const simulator: typeof import("./simulator/createSimulatorApp") = require("./simulator/createSimulatorApp");
  registerRootComponent(simulator.createSimulatorApp());
} else {
  const device: typeof import("./createDeviceApp") = require("./createDeviceApp");
  registerRootComponent(device.createDeviceApp());
}
