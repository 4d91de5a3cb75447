import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import type { PhonePage } from "./support/phonePage";
import type { TestBackend } from "./support/testBackend";

/** Signs in as Ada, who has 300 weekly XP against her friend Ben's 350, and opens Board. */
async function openBoard(backend: TestBackend, phone: PhonePage) {
  const ada = await backend.addUser({ username: "ada", displayName: "Ada" });
  const ben = await backend.addUser({ username: "ben", displayName: "Ben" });
  await backend.addFriendship(ada, ben);
  for (const user of [ada, ben]) {
    // 145 XP and 105 XP, with the goal and streak bonuses.
    await user.addSession("2027-01-18T07:00:00Z", 120);
    await user.addSession("2027-01-18T12:00:00Z", 100);
  }
  await ada.addSession("2027-01-18T18:00:00Z", 45);
  await ben.addSession("2027-01-18T18:00:00Z", 95);
  await phone.signInAs(ada);
  await phone.app.getByRole("tab", { name: "Board" }).click();
  return phone.app.getByRole("region", { name: "Your rank" });
}

test("9. Board ranking", async ({ backend, phone }) => {
  const rankHero = await openBoard(backend, phone);

  await expect(rankHero).toContainText("#2");
  await expect(rankHero).toContainText("300 XP");
  await expect(rankHero.getByText("50 XP behind Ben", { exact: true })).toBeVisible();
  await expect(phone.app.getByRole("button", { name: /^Rank/ })).toHaveText([/Ben/, /You/]);
});

test("a row opens the friend's profile", async ({ backend, phone }) => {
  await openBoard(backend, phone);

  await phone.app.getByRole("button", { name: "Rank 1, Ben, 350 XP" }).click();

  await expect(phone.app.getByLabel("This week: you 300 XP, Ben 350 XP")).toBeVisible();
});

test("an offline launch shows the cached board with its update time", async ({
  backend,
  phone,
}) => {
  const rankHero = await openBoard(backend, phone);
  await expect(rankHero).toBeVisible();
  await phone.setSwitch("Airplane mode", true);
  await phone.killApp();
  await phone.skipMinutes(120);

  await phone.openApp();
  await phone.app.getByRole("tab", { name: "Board" }).click();

  await expect(rankHero).toContainText("50 XP behind Ben");
  await expect(phone.app.getByText(/Last updated 9:0\d\sAM/)).toBeVisible();
});
