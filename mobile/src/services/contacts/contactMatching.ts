import type { ApiClient } from "@/api/client";
import { matchPhoneHashes } from "@/api/friends";
import type { Device } from "@/ports/device";
import type { Ports } from "@/ports/ports";
import { MAX_PHONE_HASHES_PER_REQUEST, type Person } from "@unlatch/core/contract/friends";
import { normalizePhoneNumber } from "./phoneNumbers";

type AddressBookEntry = { contactName: string; phoneNumber: string };

export type ContactMatch = { contactName: string; person: Person };

async function indexNamesByHash(
  device: Device,
  entries: AddressBookEntry[],
): Promise<Map<string, string>> {
  const regionCode = device.getRegionCode();
  const namesByHash = new Map<string, string>();
  await Promise.all(
    entries.map(async ({ contactName, phoneNumber }) => {
      const normalizedNumber = normalizePhoneNumber(phoneNumber, regionCode);
      if (normalizedNumber === null) return;
      namesByHash.set(await device.computeSha256(normalizedNumber), contactName);
    }),
  );
  return namesByHash;
}

/** Returns the users in the address book, by contact name. Only hashes of numbers leave the phone. */
export async function findContactMatches(
  api: ApiClient,
  { contacts, device }: Pick<Ports, "contacts" | "device">,
): Promise<ContactMatch[]> {
  const entries = (await contacts.listContacts()).flatMap(({ name, phoneNumbers }) =>
    phoneNumbers.map((phoneNumber) => ({ contactName: name, phoneNumber })),
  );
  const matchesByUserId = new Map<string, ContactMatch>();

  // Parsing one batch between requests keeps a large address book from blocking the JS thread.
  for (let offset = 0; offset < entries.length; offset += MAX_PHONE_HASHES_PER_REQUEST) {
    const batch = entries.slice(offset, offset + MAX_PHONE_HASHES_PER_REQUEST);
    const namesByHash = await indexNamesByHash(device, batch);
    if (namesByHash.size === 0) continue;
    for (const { phoneHash, person } of await matchPhoneHashes(api, [...namesByHash.keys()])) {
      const contactName = namesByHash.get(phoneHash) || person.displayName;
      matchesByUserId.set(person.id, { contactName, person });
    }
  }
  return [...matchesByUserId.values()].sort((a, b) => a.contactName.localeCompare(b.contactName));
}
