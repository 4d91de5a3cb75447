import { expect, type Locator, type Page } from "@playwright/test";
import { millisecondsInMinute } from "date-fns/constants";
import type { DevClock } from "../../../dev/server/devClock";

const MODAL_SELECTOR = "body > div:not([id], [class], [style])";

/** One simulated phone. Each action resolves when the simulator and the app are idle. */
export class PhonePage {
  /** The app with its modals. Start every query for app content here. */
  readonly app: Locator;
  /** Permission prompts, notification banners, the home screen and the shield. */
  readonly system: Locator;
  readonly simulator: Locator;
  readonly shield: Locator;

  constructor(
    readonly page: Page,
    private readonly clock: DevClock,
  ) {
    this.app = page.locator(`.app-layer, ${MODAL_SELECTOR}`);
    this.system = page.getByRole("region", { name: "Phone system" });
    this.simulator = page.getByRole("complementary", { name: "Simulator" });
    this.shield = this.system.getByRole("region", { name: "Shield" });
  }

  /** Runs `interaction` with the panel visible. A narrow window keeps it folded otherwise. */
  private async operatePanel(interaction: () => Promise<void>) {
    await this.simulator.waitFor({ state: "attached" });
    const handle = this.simulator.locator(".panel-handle");
    const isFolded = await handle.isVisible();
    if (isFolded) await handle.click();
    await interaction();
    await expect(this.simulator).toHaveAttribute("aria-busy", "false", { timeout: 60_000 });
    await expect(this.simulator.getByRole("alert")).toHaveText([]);
    if (isFolded) await handle.click();
  }

  /** Presses any simulator button. `groupName` is a permission, a product id or a friend's name. */
  pressControl(name: string, groupName?: string) {
    const scope = groupName
      ? this.simulator.getByRole("group", { name: groupName })
      : this.simulator;
    return this.operatePanel(() => scope.getByRole("button", { name, exact: true }).click());
  }

  setSwitch(name: "Airplane mode" | "Precise location" | "Location services", isOn: boolean) {
    return this.operatePanel(() => this.simulator.getByRole("switch", { name }).setChecked(isOn));
  }

  /** Signs in, allows everything, blocks Clips, Chirp and Snapfeed, and sets a 200 m home zone. */
  signInAs({ username }: { username: string }) {
    return this.operatePanel(async () => {
      await this.simulator.getByLabel("Account to switch to").fill(username);
      await this.simulator.getByRole("button", { name: "Switch account" }).click();
    });
  }

  signInAsDemo() {
    return this.pressControl("Use the demo account");
  }

  leaveHome() {
    return this.pressControl("400 m away");
  }

  returnHome() {
    return this.pressControl("At home");
  }

  killApp() {
    return this.pressControl("Kill Unlatch");
  }

  openApp() {
    return this.pressControl("Open Unlatch");
  }

  reinstallApp() {
    return this.pressControl("Reinstall");
  }

  /** Moves the backend's clock and waits for this phone. Other phones follow within a second. */
  async skipMinutes(durationMin: number) {
    await this.clock.skipTime(durationMin * millisecondsInMinute);
    const expectedTimeMs = this.clock.getTimeMs();
    const time = this.simulator.locator("time");
    await expect
      .poll(async () => Date.parse((await time.getAttribute("datetime")) ?? ""), {
        timeout: 60_000,
      })
      .toBeGreaterThan(expectedTimeMs);
  }

  answerPrompt(
    name: "Allow" | "Don’t Allow" | "Always Allow" | "Allow While Using App" | "Limit Access",
  ) {
    return this.system.getByRole("button", { name, exact: true }).click();
  }

  /** Selects `appNames` in the open app picker and saves. */
  async pickApps(appNames: string[]) {
    for (const name of appNames) await this.app.getByRole("checkbox", { name }).check();
    await this.app.getByRole("button", { name: "Done", exact: true }).click();
  }

  /** Opens another app from the home screen. `shield` is then visible if it is blocked. */
  async openInstalledApp(name: string) {
    await this.pressControl("Home screen");
    await this.system.getByRole("button", { name }).click();
  }

  /** Returns the newest code sent to an email address or an E.164 number. */
  async readCode(recipient: string) {
    const message = this.simulator.locator("article", { hasText: recipient }).first();
    return (await message.locator("code").textContent()) ?? "";
  }
}
