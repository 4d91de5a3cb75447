import { expect } from "@playwright/test";
import { users } from "@unlatch/backend/features/users/tables";
import { accessTokens } from "@unlatch/backend/features/auth/tables";
import {
  completeBlockingSteps,
  completeHomeStep,
  completeProfileStep,
  completeTrip,
  getButton,
  getField,
  getLockChip,
  openSettings,
  pressButton,
  registerAccount,
  requestRegistrationCode,
  TEST_EMAIL,
  TEST_PASSWORD,
} from "./support/appPage";
import { test } from "./support/fixtures";
import type { PhonePage } from "./support/phonePage";

async function signInWithPassword(phone: PhonePage, password: string) {
  await pressButton(phone, "Sign in");
  await getField(phone, "Email").fill(TEST_EMAIL);
  await getField(phone, "Password").fill(password);
  await getField(phone, "Password").press("Enter");
}

test("registration accepts an email and a code as people type them", async ({ phone }) => {
  await requestRegistrationCode(phone, "  Sam@Example.COM ");
  const code = await phone.readCode(TEST_EMAIL);

  await getField(phone, "6-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await pressButton(phone, "Confirm and continue");

  await expect(getField(phone, "Display name")).toBeVisible();
});

test("going back from the code step keeps the typed email", async ({ phone }) => {
  await requestRegistrationCode(phone);
  await expect(getField(phone, "6-digit code")).toBeVisible();

  await pressButton(phone, "Back");

  await expect(getField(phone, "Email")).toHaveValue(TEST_EMAIL);
});

test("a failed sign-in shows an error and keeps the form", async ({ phone }) => {
  await signInWithPassword(phone, "not the password");

  await expect(phone.app.getByRole("alert")).toContainText("password");
  await expect(getField(phone, "Email")).toHaveValue(TEST_EMAIL);
});

test("a password reset signs in with the emailed code", async ({ phone }) => {
  await registerAccount(phone);
  const registrationCode = await phone.readCode(TEST_EMAIL);
  await pressButton(phone, "Sign out");

  await pressButton(phone, "Sign in");
  await getField(phone, "Email").fill(TEST_EMAIL);
  await pressButton(phone, "Forgot password?");
  await getField(phone, "New password").fill("a new password");
  await pressButton(phone, "Send code");
  await expect.poll(() => phone.readCode(TEST_EMAIL)).not.toBe(registrationCode);
  await getField(phone, "6-digit code").fill(await phone.readCode(TEST_EMAIL));
  await pressButton(phone, "Set new password");

  await expect(getField(phone, "Display name")).toBeVisible();
});

test("a reinstall restores the history and offers the setup steps", async ({ phone }) => {
  await registerAccount(phone);
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);
  await completeHomeStep(phone);
  await completeTrip(phone, 45);

  await phone.reinstallApp();
  await signInWithPassword(phone, TEST_PASSWORD);

  await expect(getLockChip(phone, "Lock off")).toBeVisible();
  await expect(getButton(phone, /^45 min/)).toContainText("+70 XP");
  await expect(phone.app.getByText("Session complete")).toBeHidden();
  await pressButton(phone, "Start setup");
  await expect(getButton(phone, "Allow Screen Time")).toBeVisible();
});

test("a revoked token shows Welcome and keeps the shield", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await phone.killApp();

  await backend.context.db.delete(accessTokens);
  await phone.openApp();

  await expect(getButton(phone, "Stop locking and erase this phone’s data")).toBeVisible();
  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeVisible();
});

test("deleting the account in Settings lifts the shield", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);

  await openSettings(phone);
  await pressButton(phone, "Delete account");
  await pressButton(phone, "Delete for good");

  await expect(getButton(phone, "Create account")).toBeVisible();
  await expect(user.getProfile()).rejects.toThrow("401");
  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeHidden();
});

test("the web page deletes an account without the app", async ({ backend, phone }) => {
  await registerAccount(phone);
  await expect(getField(phone, "Display name")).toBeVisible();
  const { page } = phone;

  await page.goto(`${backend.url}/privacy`);
  await page.getByRole("link", { name: "on the web" }).click();
  await page.getByLabel("Email").fill(TEST_EMAIL);
  await page.getByLabel("Password").fill(TEST_PASSWORD);
  await page.getByRole("checkbox").check();
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("status")).toHaveText("Your account has been deleted.");
  expect(await backend.context.db.$count(users)).toBe(0);
});
