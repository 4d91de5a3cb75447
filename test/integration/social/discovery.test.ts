import type { Contact } from "@/ports/contacts";
import { findContactMatches } from "@/services/contacts/contactMatching";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTestPhone } from "../../support/testPhone";
import { startTestServer, type TestServer, type TestUser } from "../../support/testServer";
import { addUserWithPhone, hashPhoneNumber } from "./socialFixtures";

let server: TestServer;
let american: TestUser;
let briton: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  american = await addUserWithPhone(server, "+14155550132");
  briton = await addUserWithPhone(server, "+442079460958");
});
afterAll(() => server.close());

async function matchAddressBook(contacts: Contact[], regionCode = "US") {
  const phone = createTestPhone(server, { contacts });
  phone.store.setState({ regionCode });
  phone.permissions.setPermission("contacts", "granted");
  await phone.signIn(await server.addUser());
  const matches = await findContactMatches(phone.getAccount().api, phone.getRuntime().ports);
  const requests = phone.network.requests.filter(({ path }) => path === "/contacts/match");
  return { matches, requests };
}

describe("contact matching", () => {
  test.each(["(415) 555-0132", "415.555.0132", "+1 415 555 0132"])(
    "matches %s from a US phone",
    async (phoneNumber) => {
      const { matches } = await matchAddressBook([{ name: "Leo", phoneNumbers: [phoneNumber] }]);
      expect(matches).toMatchObject([{ contactName: "Leo", person: { id: american.id } }]);
    },
  );

  test.each(["020 7946 0958", "0044 20 7946 0958"])(
    "matches %s from a British phone",
    async (phoneNumber) => {
      const { matches } = await matchAddressBook(
        [{ name: "Han", phoneNumbers: [phoneNumber] }],
        "GB",
      );
      expect(matches).toMatchObject([{ person: { id: briton.id } }]);
    },
  );

  test("uploads only the hash of each distinct number", async () => {
    const phoneNumbers = ["(415) 555-0132", "415.555.0132"];
    const { requests } = await matchAddressBook([{ name: "Leo", phoneNumbers }]);
    const expectedBody = JSON.stringify({ phoneHashes: [hashPhoneNumber("+14155550132")] });
    expect(requests).toMatchObject([{ body: expectedBody }]);
  });

  test("sends no request for an address book without numbers", async () => {
    const result = await matchAddressBook([{ name: "Voicemail", phoneNumbers: ["*86"] }]);
    expect(result).toEqual({ matches: [], requests: [] });
  });

  test("matches an address book of 5,000 entries, some without a number", async () => {
    const contacts = Array.from({ length: 5000 }, (_, index) => ({
      name: `Contact ${index}`,
      phoneNumbers: index % 10 === 0 ? [] : [`(212) 555-${String(index).padStart(4, "0")}`],
    }));
    contacts[1] = { name: "Leo", phoneNumbers: ["415.555.0132"] };
    contacts[4998] = { name: "Leo", phoneNumbers: ["(415) 555-0132"] };
    contacts[4999] = { name: "Hannah", phoneNumbers: ["+44 20 7946 0958"] };
    const { matches } = await matchAddressBook(contacts);
    expect(matches.map(({ person }) => person.id)).toEqual([briton.id, american.id]);
  });
});

describe("username search", () => {
  async function searchUsernames(viewer: TestUser, prefix: string) {
    const response = await viewer.sendRequest("GET", `/people?username=${prefix}`);
    return response.json().people.map(({ username }: TestUser) => username);
  }

  test("lists an exact match before longer usernames, without the viewer", async () => {
    for (const username of ["samantha", "sam", "samir", "busam"])
      await server.addUser({ username });
    const viewer = await server.addUser({ username: "sammy" });
    expect(await searchUsernames(viewer, "@SAM")).toEqual(["sam", "samir", "samantha"]);
  });

  test("takes an underscore literally", async () => {
    for (const username of ["jo_ann", "joyann"]) await server.addUser({ username });
    expect(await searchUsernames(american, "jo_")).toEqual(["jo_ann"]);
  });

  test("omits people who have not chosen a name", async () => {
    await server.addUser({ username: "provisional", onboarded: false });
    expect(await searchUsernames(american, "provisional")).toEqual([]);
  });
});
