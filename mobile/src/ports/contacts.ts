export type Contact = { name: string; phoneNumbers: string[] };

export type Contacts = {
  requestAccess(): Promise<"granted" | "limited" | "denied">;
  listContacts(): Promise<Contact[]>;
};
