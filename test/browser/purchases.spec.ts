import { expect } from "@playwright/test";
import { openSettings } from "./support/appPage";
import { test } from "./support/fixtures";
import type { PhonePage } from "./support/phonePage";

const BUY_PRO = "Buy Unlatch Pro for $9.99";
const RESTORE = "Restore purchases";

const getButton = (phone: PhonePage, name: string) => phone.app.getByRole("button", { name });
const getStore = (phone: PhonePage) => phone.app.getByRole("dialog", { name: "Store" });
const getNotice = (phone: PhonePage) => getStore(phone).getByRole("status");
const getProCard = (phone: PhonePage) =>
  getStore(phone).getByRole("radio", { name: "Unlatch Pro" });

async function openStoreFromCharacter(phone: PhonePage) {
  await phone.app.getByRole("tab", { name: "Profile" }).click();
  await getButton(phone, "Rusty:").click();
  await getButton(phone, "See the Wild Pack").click();
}

async function openStoreFromSettings(phone: PhonePage) {
  await openSettings(phone);
  await getButton(phone, "Purchases and restore").click();
}

async function buyWildPack(phone: PhonePage) {
  await openStoreFromCharacter(phone);
  await getButton(phone, "Buy Wild Pack for $2.99").click();
  await expect(getNotice(phone)).toContainText("It’s yours");
}

test.beforeEach(async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
});

test("11. Restore purchase", async ({ phone }) => {
  await buyWildPack(phone);
  await phone.reinstallApp();
  await phone.signInAs({ username: "sam" });
  await openStoreFromSettings(phone);

  await getButton(phone, RESTORE).click();

  await expect(getNotice(phone)).toContainText(/Purchases restored.*Wild Pack/);
  await getButton(phone, "Close").click();
  await getButton(phone, "Back").click();
  for (const name of ["Rusty", "Bamboo", "Hoot"]) {
    await expect(getButton(phone, `${name}: Owned`)).toBeVisible();
  }
});

test("another account can wear a pack character after Restore", async ({ backend, phone }) => {
  await buyWildPack(phone);
  const kim = await backend.addUser({ username: "kim" });
  await phone.signInAs(kim);
  await openStoreFromCharacter(phone);

  await getButton(phone, RESTORE).click();
  await getButton(phone, "Done").click();
  await getButton(phone, "Rusty: Owned").click();
  await getButton(phone, "Wear Rusty").click();

  await expect.poll(kim.getProfile).toMatchObject({ characterId: "rusty" });
});

test("buying Pro allows a second pause on the same day, offline too", async ({ phone }) => {
  await openSettings(phone);
  await getButton(phone, "Pause lock").click();
  await getButton(phone, "Pause for 5 min").click();
  await phone.skipMinutes(6);
  await getButton(phone, "Pause lock").click();
  await getButton(phone, "See Pro").click();

  await getButton(phone, BUY_PRO).click();
  await getButton(phone, "Done").click();
  await phone.setSwitch("Airplane mode", true);
  await getButton(phone, "Pause lock").click();
  await getButton(phone, "Pause for 15 min").click();

  await getButton(phone, "Pause lock").click();
  await expect(phone.app.getByRole("dialog")).toContainText("Paused until");
});

test.describe("the Store sheet", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("keeps Restore in view while prices load", async ({ phone }) => {
    await phone.page.route("**/dev/store/*/products", () => {});

    await openStoreFromSettings(phone);

    await expect(getButton(phone, "Loading prices")).toBeDisabled();
    await expect(getButton(phone, RESTORE)).toBeInViewport({ ratio: 1 });
  });

  test("recovers from an unavailable store", async ({ phone }) => {
    await phone.pressControl("Unavailable");
    await openStoreFromSettings(phone);
    await expect(getNotice(phone)).toContainText("The store is unavailable");

    await phone.pressControl("Available");
    await getButton(phone, "Try again").click();

    await expect(getButton(phone, BUY_PRO)).toBeEnabled();
  });

  test("accepts no second action during a purchase", async ({ phone }) => {
    await phone.page.route("**/dev/store/*/buy", () => {});
    await openStoreFromSettings(phone);

    await getButton(phone, BUY_PRO).click();

    await expect(getButton(phone, "Buying")).toBeDisabled();
    await expect(getButton(phone, RESTORE)).toBeDisabled();
  });

  test("shows a failure, but not a cancellation, as an error", async ({ phone }) => {
    await openStoreFromSettings(phone);
    await phone.pressControl("Fails");
    await getButton(phone, BUY_PRO).click();
    await expect(getNotice(phone)).toContainText("didn’t go through");

    await phone.pressControl("Cancelled");
    await getButton(phone, BUY_PRO).click();

    await expect(getButton(phone, BUY_PRO)).toBeEnabled();
    await expect(getNotice(phone)).toBeHidden();
  });

  test("stays usable while awaiting approval, then shows the purchase", async ({ phone }) => {
    await openStoreFromSettings(phone);
    await phone.pressControl("Ask to Buy");
    await getButton(phone, BUY_PRO).click();
    await expect(getNotice(phone)).toContainText("Waiting for approval");
    await expect(getButton(phone, BUY_PRO)).toBeEnabled();

    await phone.pressControl("Approve", "unlatch.pro");

    await expect(getProCard(phone)).toContainText("Owned");
  });

  test("confirms a paid purchase when the connection returns", async ({ phone }) => {
    await openStoreFromSettings(phone);
    await phone.setSwitch("Airplane mode", true);
    await getButton(phone, BUY_PRO).click();
    await expect(getNotice(phone)).toContainText("Paid, not yet confirmed");

    await phone.setSwitch("Airplane mode", false);

    await expect(getNotice(phone)).toContainText("It’s yours");
  });

  test("offers a refunded product again", async ({ phone }) => {
    await openStoreFromSettings(phone);
    await getButton(phone, BUY_PRO).click();
    await expect(getProCard(phone)).toContainText("Owned");

    await phone.pressControl("Refund", "unlatch.pro");

    await expect(getButton(phone, BUY_PRO)).toBeEnabled();
  });

  test("says when there is nothing to restore", async ({ phone }) => {
    await openStoreFromSettings(phone);

    await getButton(phone, RESTORE).click();

    await expect(getNotice(phone)).toContainText("Nothing to restore");
  });
});
