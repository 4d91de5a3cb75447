/* eslint-disable @typescript-eslint/no-require-imports -- Each branch loads code that crashes on the other platform, and background tasks must be defined synchronously. */
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

if (Platform.OS === "web") {
  const {
    createSimulatorApp,
  }: typeof import("./simulator/createSimulatorApp") = require("./simulator/createSimulatorApp");
  registerRootComponent(createSimulatorApp());
} else {
  const { createDeviceApp }: typeof import("./createDeviceApp") = require("./createDeviceApp");
  registerRootComponent(createDeviceApp());
}
