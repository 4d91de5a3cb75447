import type { Contact, Contacts } from "@/ports/contacts";
import type { SimulatedPermissions } from "./permissions";
import type { PhoneStore } from "./phoneState";

export function createContacts(
  store: PhoneStore,
  { requestPermission }: SimulatedPermissions,
  contacts: Contact[],
): Contacts {
  return {
    async requestAccess() {
      const access = await requestPermission("contacts");
      return access === "undetermined" ? "denied" : access;
    },
    async listContacts() {
      const access = store.getState().permissions.contacts;
      if (access === "granted" || access === "limited") return contacts;
      throw new Error(`Cannot list contacts: access is ${access}`);
    },
  };
}
