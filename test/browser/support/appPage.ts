import { expect } from "@playwright/test";
import type { PhonePage } from "./phonePage";

export const TEST_EMAIL = "sam@example.com";
export const TEST_PASSWORD = "correct horse";

export function getButton(phone: PhonePage, name: string | RegExp) {
  return phone.app.getByRole("button", { name, exact: true });
}

export function getLockChip(phone: PhonePage, state: "Locked" | "Unlocked" | "Lock off") {
  return getButton(phone, new RegExp(`^${state}\\. Why`));
}

export function getStat(phone: PhonePage, label: string, value: string) {
  return phone.app.getByRole("group", { name: `${label}: ${value}`, exact: true });
}

export function getField(phone: PhonePage, label: string) {
  return phone.app.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses the topmost button named `name`. A dialog can repeat the name of the one below it. */
export function pressButton(phone: PhonePage, name: string | RegExp) {
  return getButton(phone, name).last().click();
}

export function openTab(phone: PhonePage, name: "Home" | "Board" | "Profile" | "Friends") {
  return phone.app.getByRole("tab", { name }).click();
}

export async function openSettings(phone: PhonePage) {
  await openTab(phone, "Profile");
  await pressButton(phone, "Settings");
}

export async function requestRegistrationCode(phone: PhonePage, email = TEST_EMAIL) {
  await pressButton(phone, "Create account");
  await getField(phone, "Email").fill(email);
  await getField(phone, "Password").fill(TEST_PASSWORD);
  await pressButton(phone, "Send code");
}

export async function registerAccount(phone: PhonePage) {
  await requestRegistrationCode(phone);
  await getField(phone, "6-digit code").fill(await phone.readCode(TEST_EMAIL));
  await pressButton(phone, "Confirm and continue");
}

export async function completeProfileStep(phone: PhonePage) {
  await getField(phone, "Display name").fill("Sam");
  await pressButton(phone, "Next");
}

export async function completeBlockingSteps(phone: PhonePage) {
  await pressButton(phone, "Allow Screen Time");
  await phone.answerPrompt("Allow");
  await pressButton(phone, "Choose apps");
  await phone.pickApps(["Clips", "Chirp"]);
  await pressButton(phone, "Next");
}

export async function completeHomeStep(phone: PhonePage) {
  await pressButton(phone, "Allow location");
  await phone.answerPrompt("Always Allow");
  await pressButton(phone, "Save");
}

export async function leaveHomeAndUnlock(phone: PhonePage) {
  await phone.leaveHome();
  await expect(getLockChip(phone, "Unlocked")).toBeVisible();
}

export async function completeTrip(phone: PhonePage, durationMin: number) {
  await leaveHomeAndUnlock(phone);
  await phone.skipMinutes(durationMin);
  await phone.returnHome();
  await expect(getLockChip(phone, "Locked")).toBeVisible();
}
