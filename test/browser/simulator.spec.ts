import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("one tap signs in to the demo account and shields its apps", async ({ phone }) => {
  await phone.signInAsDemo();

  await phone.openInstalledApp("Clips");

  await expect(phone.shield).toBeVisible();
});

test("a trip with the app killed reaches the backend", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);
  await phone.killApp();

  await phone.leaveHome();
  await phone.skipMinutes(45);
  await phone.returnHome();

  await expect.poll(user.getProfile).toMatchObject({ totalXp: 70, isTraining: false });
});

test("the phone keeps its state across a page reload", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));

  await phone.page.reload();

  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeVisible();
});

test("two phones move independently", async ({ backend, phone, secondPhone }) => {
  const sam = await backend.addUser({ username: "sam" });
  const kim = await backend.addUser({ username: "kim" });
  await phone.signInAs(sam);
  await secondPhone.signInAs(kim);

  await secondPhone.leaveHome();

  await expect.poll(kim.getProfile).toMatchObject({ isTraining: true });
  expect(await sam.getProfile()).toMatchObject({ isTraining: false });
});

test("a code sent by SMTP appears in the mailbox", async ({ backend, phone }) => {
  const email = "sam@example.com";

  await backend.app.inject({ method: "POST", url: "/auth/code", payload: { email } });

  expect(await phone.readCode(email)).toMatch(/^\d{6}$/);
});

test("a narrow window folds the simulator away", async ({ phone }) => {
  await phone.page.setViewportSize({ width: 375, height: 667 });

  await phone.signInAsDemo();

  await expect(phone.app.getByText("Locked", { exact: true })).toBeInViewport();
  await expect(phone.simulator.getByRole("button")).toHaveText(["Simulator"]);
});
