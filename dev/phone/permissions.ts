import { createStore, type StoreApi } from "zustand/vanilla";
import type { Permissions, PhoneStore } from "./phoneState";

export type PermissionName = keyof Permissions;
export type PromptAnswers = {
  [Name in PermissionName]: Exclude<Permissions[Name], "undetermined">;
};

type Prompt = { name: PermissionName; close: () => void };

export type SimulatedPermissions = {
  /** The open prompts, oldest first. */
  promptStore: StoreApi<{ prompts: Prompt[] }>;
  /** A prompt with an entry here is answered at once. Tests can assign to it. */
  autoAnswers: Partial<PromptAnswers>;
  requestPermission<Name extends PermissionName>(name: Name): Promise<Permissions[Name]>;
  /** Changes the setting and closes its prompt. The app is not notified. */
  setPermission<Name extends PermissionName>(name: Name, value: Permissions[Name]): void;
};

export const ALLOW_ALL: PromptAnswers = {
  screenTime: "approved",
  location: "always",
  notifications: "granted",
  contacts: "granted",
};

export function createPermissions(
  store: PhoneStore,
  autoAnswers: Partial<PromptAnswers>,
): SimulatedPermissions {
  const promptStore = createStore(() => ({ prompts: [] as Prompt[] }));

  function setPermission(name: PermissionName, value: Permissions[PermissionName]): void {
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: value } }));
    const { prompts } = promptStore.getState();
    promptStore.setState({ prompts: prompts.filter((prompt) => prompt.name !== name) });
    for (const prompt of prompts) if (prompt.name === name) prompt.close();
  }

  function canPrompt(name: PermissionName): boolean {
    const value = store.getState().permissions[name];
    // Screen Time is the only permission that iOS asks for again after a refusal.
    return value === "undetermined" || (name === "screenTime" && value === "denied");
  }

  async function showPrompt(name: PermissionName): Promise<void> {
    const answer = autoAnswers[name];
    if (answer) return setPermission(name, answer);
    return new Promise((close) => {
      promptStore.setState(({ prompts }) => ({ prompts: [...prompts, { name, close }] }));
    });
  }

  return {
    promptStore,
    autoAnswers,
    setPermission,
    async requestPermission(name) {
      if (canPrompt(name)) await showPrompt(name);
      return store.getState().permissions[name];
    },
  };
}
