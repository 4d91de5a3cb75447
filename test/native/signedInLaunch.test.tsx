import { beforeEach, expect, jest, test } from "@jest/globals";
import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { loadRootComponent } from "./support/appProcess";
import { seedLockedPhone } from "./support/lockedPhone";

const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

beforeEach(seedLockedPhone);

test("a signed-in phone renders every tab offline on the real adapters", async () => {
  const consoleError = jest.spyOn(console, "error");
  const RootComponent = loadRootComponent();

  await renderAsync(<RootComponent />);
  for (const name of ["Board", "Profile", "Friends", "Home"]) {
    await fireEventAsync.press(await screen.findByRole(TAB_ROLE, { name }));
  }

  expect(await screen.findByText("Locked")).toBeDefined();
  expect(consoleError).not.toHaveBeenCalled();
});
