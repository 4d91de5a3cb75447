import { accessTokens } from "@unlatch/backend/features/auth/tables";
import {
  completeProfileStep,
  getField,
  pressButton,
  registerAccount,
  requestRegistrationCode,
  TEST_EMAIL,
} from "../browser/support/appPage";
import { test } from "../browser/support/fixtures";
import { captureWithText } from "./captureScreen";

test("sign-in forms", async ({ phone }) => {
  await captureWithText(phone, "auth-welcome", "Create account");
  await pressButton(phone, "Sign in");
  await getField(phone, "Password").press("Enter");
  await captureWithText(phone, "auth-sign-in-error", "Enter your password");
  await pressButton(phone, "Forgot password?");
  await captureWithText(phone, "auth-reset", "New password");
});

test("onboarding", async ({ phone }) => {
  await requestRegistrationCode(phone);
  await captureWithText(phone, "auth-code", "Check your email");
  await getField(phone, "6-digit code").fill(await phone.readCode(TEST_EMAIL));
  await pressButton(phone, "Confirm and continue");
  await captureWithText(phone, "onboarding-1", "Step 1");
  await completeProfileStep(phone);
  await captureWithText(phone, "onboarding-2", "Step 2");
  await pressButton(phone, "Allow Screen Time");
  await phone.answerPrompt("Allow");
  await captureWithText(phone, "onboarding-3", "Step 3");
  await pressButton(phone, "Skip for now");
  await captureWithText(phone, "onboarding-4-permission", "Step 4");
  await pressButton(phone, "Allow location");
  await phone.answerPrompt("Always Allow");
  await captureWithText(phone, "onboarding-4", "Radius");
});

test("onboarding with every permission refused", async ({ phone }) => {
  await registerAccount(phone);
  await completeProfileStep(phone);
  await pressButton(phone, "Allow Screen Time");
  await phone.answerPrompt("Don’t Allow");
  await captureWithText(phone, "onboarding-2-refused", "Blocking is off");
  await pressButton(phone, "Continue without blocking");
  await pressButton(phone, "Allow location");
  await phone.answerPrompt("Don’t Allow");
  await captureWithText(phone, "onboarding-4-refused", "Unlocking needs location");
  await pressButton(phone, "Finish without location");
  await captureWithText(phone, "home-refused", "Lock off");
});

test("an expired token", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await backend.context.db.delete(accessTokens);
  await phone.page.reload();
  await captureWithText(phone, "auth-expired", "Please sign in again");
});

test("a profile that cannot be loaded", async ({ phone }) => {
  await phone.page.route("**/me", (route) => route.fulfill({ status: 500 }));
  await registerAccount(phone);
  await captureWithText(phone, "auth-profile-error", "Couldn’t load your account");
});
