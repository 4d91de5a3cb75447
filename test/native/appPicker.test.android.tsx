import { AndroidAppPicker } from "@/platform/android/AndroidAppPicker";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { appShieldModule, appShieldState } from "./support/fakeAppShield";
import { USER_ID } from "./support/fixtures";

const onSave = jest.fn();

function renderPicker(): void {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <AndroidAppPicker userId={USER_ID} onSave={onSave} onCancel={jest.fn()} />
    </QueryClientProvider>,
  );
}

async function pressControl(role: "button" | "checkbox", name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(() => {
  appShieldState.installedApps = [
    { packageName: "com.example.feed", label: "Feed", iconUri: "data:," },
    { packageName: "com.example.clips", label: "Clips", iconUri: "data:," },
  ];
});

test("Save stores the checked apps and reports their number", async () => {
  renderPicker();
  await pressControl("checkbox", "Clips");
  await pressControl("button", "Save 1 app");

  await waitFor(() => expect(onSave).toHaveBeenCalledWith(1));
  expect(appShieldState.appsByUserId.get(USER_ID)).toEqual(["com.example.clips"]);
});

test("search ignores letter case and surrounding spaces", async () => {
  renderPicker();
  fireEvent.changeText(await screen.findByLabelText("Search apps"), " FEE ");

  expect(screen.queryByText("Feed")).not.toBeNull();
  expect(screen.queryByText("Clips")).toBeNull();
});

test("an uninstalled app no longer counts as selected", async () => {
  appShieldState.appsByUserId.set(USER_ID, ["com.example.feed", "com.example.uninstalled"]);
  renderPicker();

  expect(await screen.findByRole("button", { name: "Save 1 app" })).toBeDefined();
});

test("a failed save shows an error and keeps the checked apps", async () => {
  appShieldModule.setSelection.mockRejectedValueOnce(new Error("ENOSPC"));
  renderPicker();
  await pressControl("checkbox", "Clips");
  await pressControl("button", "Save 1 app");

  expect(await screen.findByRole("alert")).toBeDefined();
  expect(screen.getByRole("checkbox", { name: "Clips", checked: true })).toBeDefined();
});

test("a failed listing can be retried", async () => {
  appShieldModule.listBlockableApps.mockRejectedValueOnce(new Error("DeadObjectException"));
  renderPicker();
  await pressControl("button", "Try again");

  expect(await screen.findAllByRole("checkbox")).toHaveLength(2);
});
