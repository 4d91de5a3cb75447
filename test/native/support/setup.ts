import { beforeEach, jest } from "@jest/globals";
import "react-native-gesture-handler/jestSetup";
import { installExpoModules } from "./expoModules";
import { resetAppShield } from "./fakeAppShield";
import { resetDeviceActivity } from "./fakeDeviceActivity";
import { resetLocation } from "./fakeLocation";
import { asyncStorage, resetStorage } from "./fakeStorage";
import { API_URL, START_MS } from "./fixtures";

/** Fails every request, as a phone in airplane mode does. */
class OfflineXmlHttpRequest {
  onerror = () => {};
  open() {}
  setRequestHeader() {}
  send() {
    this.onerror();
  }
}

process.env.EXPO_PUBLIC_API_URL = API_URL;
Object.assign(globalThis, { XMLHttpRequest: OfflineXmlHttpRequest });
installExpoModules();

jest.doMock("@react-native-async-storage/async-storage", () => asyncStorage);
jest.doMock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.doMock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
jest.doMock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "Circle",
  Marker: "Marker",
}));

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  jest.clearAllMocks();
  resetAppShield();
  resetDeviceActivity();
  resetLocation();
  resetStorage();
});
