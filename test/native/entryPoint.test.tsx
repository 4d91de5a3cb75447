import { expect, jest, test } from "@jest/globals";
import { renderAsync, screen } from "@testing-library/react-native";
import { loadRootComponent } from "./support/appProcess";

test("a new install starts from the production entry and offers sign-in", async () => {
  const consoleError = jest.spyOn(console, "error");
  const RootComponent = loadRootComponent();

  await renderAsync(<RootComponent />);

  expect(await screen.findAllByRole("button", { name: /sign in|email/i })).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
