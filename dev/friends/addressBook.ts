import type { Contact } from "@/ports/contacts";

/** The stand-in address book. The first three contacts are demo people. */
export const DEMO_CONTACTS: Contact[] = [
  { name: "Maya", phoneNumbers: ["415.555.0117"] },
  { name: "Leo (climbing)", phoneNumbers: ["(415) 555-0132", "+1 415 555 0132"] },
  { name: "Hannah Wright", phoneNumbers: ["+44 20 7946 0958"] },
  { name: "Dentist", phoneNumbers: ["(415) 555-0188"] },
  { name: "Voicemail", phoneNumbers: ["*86"] },
  { name: "Landlord", phoneNumbers: [] },
];
