import { expect } from "@playwright/test";
import {
  completeBlockingSteps,
  completeHomeStep,
  completeProfileStep,
  completeTrip,
  getButton,
  getField,
  getLockChip,
  pressButton,
  registerAccount,
} from "./support/appPage";
import { test } from "./support/fixtures";

test.beforeEach(({ phone }) => registerAccount(phone));

test("the first trip after onboarding counts", async ({ phone }) => {
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);
  await completeHomeStep(phone);
  await expect(getLockChip(phone, "Locked")).toBeVisible();

  await completeTrip(phone, 45);

  await expect(getButton(phone, /^45 min/)).toContainText("+70 XP");
});

test("a taken username is reported at its field", async ({ backend, phone }) => {
  await backend.addUser({ username: "sam" });

  await completeProfileStep(phone);

  await expect(phone.app.getByRole("alert")).toContainText("taken");
  await expect(getField(phone, "Username")).toBeFocused();
});

test("onboarding resumes at its step after a kill", async ({ phone }) => {
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);

  await phone.killApp();
  await phone.openApp();

  await expect(phone.app.getByRole("heading", { name: "Set your home" })).toBeVisible();
});

test("denying location keeps the apps locked and explains why", async ({ phone }) => {
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);

  await pressButton(phone, "Allow location");
  await phone.answerPrompt("Don’t Allow");
  await pressButton(phone, "Finish without location");

  await expect(getLockChip(phone, "Locked")).toBeVisible();
  await expect(phone.app.getByText("Unlocking needs location")).toBeVisible();
});

test("a home that was skipped can be set from Home", async ({ phone }) => {
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);
  await pressButton(phone, "I’m not at home now");

  await pressButton(phone, "Set home");
  await completeHomeStep(phone);

  await expect(getLockChip(phone, "Locked")).toBeVisible();
  await expect(getButton(phone, "Set home")).toBeHidden();
});
