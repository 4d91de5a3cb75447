import { expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { loadEntryPoint } from "./support/appProcess";

test("the production entry registers a root component that renders the first screen", async () => {
  const consoleError = jest.spyOn(console, "error");
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  loadEntryPoint();
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await screen.findAllByRole("button")).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
