import type { Contacts } from "@/ports/contacts";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

export const contacts: Contacts = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return "denied";
    return accessPrivileges === "limited" ? "limited" : "granted";
  },
  async listContacts() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return details.map(({ fullName, phones }) => ({
      name: fullName ?? "",
      phoneNumbers: (phones ?? []).flatMap((phone) => (phone.number ? [phone.number] : [])),
    }));
  },
};
