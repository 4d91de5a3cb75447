import { IosAppPicker } from "@/platform/ios/IosAppPicker";
import { iosScreenTime } from "@/platform/ios/iosScreenTime";
import { getSelectionId } from "@/platform/ios/selection";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { DeviceActivitySelectionSheetViewPersisted } from "react-native-device-activity";
import { deviceActivityState } from "./support/fakeDeviceActivity";
import { SELECTED_APPS, USER_ID } from "./support/fixtures";

const NEW_APPS = ["com.example.game"];
const onSave = jest.fn();

function getSystemSheet() {
  return screen.UNSAFE_getByType(DeviceActivitySelectionSheetViewPersisted);
}

/** Stores `apps` and emits the counts, as the native view does on each change. */
function pickInSystemSheet(apps: string[], { categoryCount = 0, webDomainCount = 0 } = {}): void {
  const sheet = getSystemSheet();
  deviceActivityState.appsBySelectionId.set(sheet.props.familyActivitySelectionId, apps);
  const nativeEvent = { applicationCount: apps.length, categoryCount, webDomainCount };
  fireEvent(sheet, "selectionChange", { nativeEvent });
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole("button", { name }));
}

beforeEach(async () => {
  deviceActivityState.appsBySelectionId.set(getSelectionId(USER_ID), SELECTED_APPS);
  await renderAsync(<IosAppPicker userId={USER_ID} onSave={onSave} onCancel={jest.fn()} />);
});

test("the system sheet starts from the saved selection", () => {
  const draftId = getSystemSheet().props.familyActivitySelectionId;

  expect(deviceActivityState.appsBySelectionId.get(draftId)).toEqual(SELECTED_APPS);
});

test("Cancel keeps the saved selection", () => {
  pickInSystemSheet(NEW_APPS);
  pressButton("Cancel");

  expect(deviceActivityState.appsBySelectionId.get(getSelectionId(USER_ID))).toEqual(SELECTED_APPS);
});

test("Save counts apps, categories and websites", () => {
  pickInSystemSheet(NEW_APPS, { categoryCount: 2, webDomainCount: 3 });
  pressButton("Save");

  expect(onSave).toHaveBeenCalledWith(6);
});

test("Save is disabled with more single apps than iOS can shield", () => {
  pickInSystemSheet(Array.from({ length: 51 }, (_, index) => `com.example.app${index}`));

  expect(screen.getByRole("button", { name: "Save", disabled: true })).toBeTruthy();
});

test("Save replaces the apps of an active shield", async () => {
  await iosScreenTime.applyPlan(USER_ID, { isShielded: true, transitions: [] });
  pickInSystemSheet(NEW_APPS);
  pressButton("Save");

  expect(deviceActivityState.blockedApps).toEqual(NEW_APPS);
});

test("Save does not lock the apps while they are unlocked", () => {
  pickInSystemSheet(NEW_APPS);
  pressButton("Save");

  expect(deviceActivityState.blockedApps).toEqual([]);
});
