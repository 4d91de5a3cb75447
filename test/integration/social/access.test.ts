import { randomInt } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestServer, type TestServer, type TestUser } from "../../support/testServer";
import {
  addUserWithPhone,
  createFriendRequest,
  getBoard,
  getFriendList,
  hashPhoneNumber,
  listUndeliveredNudges,
  makeFriends,
  sendFriendRequest,
  sendNudge,
  uploadSession,
} from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

type Relation = "a stranger" | "a removed friend" | "a blocked person" | "a person who blocked";

/** The owner is training, and has nudged the viewer if they ever were friends. */
async function addViewerAndOwner(relation: Relation) {
  const phoneNumber = `+1415${randomInt(1_000_000, 10_000_000)}`;
  const viewer = await server.addUser();
  const owner = await addUserWithPhone(server, phoneNumber);
  if (relation !== "a stranger") {
    await makeFriends(viewer, owner);
    await sendNudge(owner, viewer);
  }
  if (relation === "a removed friend") await owner.sendRequest("DELETE", `/friends/${viewer.id}`);
  if (relation === "a blocked person") await owner.sendRequest("PUT", `/blocks/${viewer.id}`);
  if (relation === "a person who blocked") await viewer.sendRequest("PUT", `/blocks/${owner.id}`);
  await uploadSession(owner, "2027-01-06T11:30:00Z", null);
  return { viewer, owner, phoneHashes: [hashPhoneNumber(phoneNumber)] };
}

function getPublicFields({ id, username, displayName, characterId }: TestUser) {
  return { id, username, displayName, characterId };
}

const VISIBLE_RELATIONS: Relation[] = ["a stranger", "a removed friend"];
const HIDDEN_RELATIONS: Relation[] = ["a blocked person", "a person who blocked"];

describe.each([...VISIBLE_RELATIONS, ...HIDDEN_RELATIONS])("%s", (relation) => {
  test.each([
    ["GET", ""],
    ["DELETE", ""],
    ["POST", "/nudge"],
  ] as const)(
    "gets the answer for an unknown id from %s /friends/:userId%s",
    async (method, suffix) => {
      const { viewer, owner } = await addViewerAndOwner(relation);
      const response = await viewer.sendRequest(method, `/friends/${owner.id}${suffix}`);
      const unknown = await viewer.sendRequest(method, `/friends/${crypto.randomUUID()}${suffix}`);
      expect([response.statusCode, response.body]).toEqual([404, unknown.body]);
    },
  );

  test("has no friend in GET /friends", async () => {
    const { viewer } = await addViewerAndOwner(relation);
    expect(await getFriendList(viewer)).toEqual({ friends: [], incoming: [], outgoing: [] });
  });

  test("is alone on the board", async () => {
    const { viewer } = await addViewerAndOwner(relation);
    expect((await getBoard(viewer)).entries).toMatchObject([{ userId: viewer.id }]);
  });

  test("receives no nudge", async () => {
    const { viewer } = await addViewerAndOwner(relation);
    expect(await listUndeliveredNudges(viewer)).toEqual([]);
  });

  test("cannot acknowledge the owner's nudge", async () => {
    const { viewer, owner } = await addViewerAndOwner(relation);
    const friend = await server.addUser();
    await makeFriends(owner, friend);
    const { id } = (await sendNudge(owner, friend)).json();
    await viewer.sendRequest("POST", "/nudges/acknowledge", { nudgeIds: [id] });
    expect(await listUndeliveredNudges(friend)).toHaveLength(1);
  });

  test.each([
    ["POST", "/accept"],
    ["POST", "/decline"],
    ["DELETE", ""],
  ] as const)(
    "gets 404 from %s /friends/requests/:id%s for the owner's request",
    async (method, suffix) => {
      const { viewer, owner } = await addViewerAndOwner(relation);
      const id = await createFriendRequest(await server.addUser(), owner);
      expect(
        (await viewer.sendRequest(method, `/friends/requests/${id}${suffix}`)).statusCode,
      ).toBe(404);
    },
  );
});

describe.each(VISIBLE_RELATIONS)("%s sees only name, username and character", (relation) => {
  test("in search", async () => {
    const { viewer, owner } = await addViewerAndOwner(relation);
    const response = await viewer.sendRequest("GET", `/people?username=${owner.username}`);
    expect(response.json().people).toEqual([getPublicFields(owner)]);
  });

  test("in contact matches", async () => {
    const { viewer, owner, phoneHashes } = await addViewerAndOwner(relation);
    const response = await viewer.sendRequest("POST", "/contacts/match", { phoneHashes });
    expect(response.json().matches).toEqual([
      { phoneHash: phoneHashes[0], person: getPublicFields(owner) },
    ]);
  });

  test("in a pending request", async () => {
    const { viewer, owner } = await addViewerAndOwner(relation);
    const { id, person } = (await sendFriendRequest(viewer, owner)).json();
    expect(person).toEqual(getPublicFields(owner));
    expect(await getFriendList(viewer)).toEqual({
      friends: [],
      incoming: [],
      outgoing: [{ id, person }],
    });
    expect((await viewer.sendRequest("GET", `/friends/${owner.id}`)).statusCode).toBe(404);
  });
});

describe.each(HIDDEN_RELATIONS)("%s does not find the other person", (relation) => {
  test("in search", async () => {
    const { viewer, owner } = await addViewerAndOwner(relation);
    const response = await viewer.sendRequest("GET", `/people?username=${owner.username}`);
    expect(response.json().people).toEqual([]);
  });

  test("in contact matches", async () => {
    const { viewer, phoneHashes } = await addViewerAndOwner(relation);
    const response = await viewer.sendRequest("POST", "/contacts/match", { phoneHashes });
    expect(response.json().matches).toEqual([]);
  });

  test.each(["username", "inviteCode"] as const)("by %s", async (field) => {
    const { viewer, owner } = await addViewerAndOwner(relation);
    const response = await viewer.sendRequest("POST", "/friends/requests", {
      [field]: owner[field],
    });
    const unknown = await viewer.sendRequest("POST", "/friends/requests", { [field]: "00000000" });
    expect([response.statusCode, response.body]).toEqual([404, unknown.body]);
  });
});

describe("a block", () => {
  test("is listed only for the person who made it", async () => {
    const { viewer, owner } = await addViewerAndOwner("a blocked person");
    expect((await owner.sendRequest("GET", "/blocks")).json().people).toEqual([
      getPublicFields(viewer),
    ]);
    expect((await viewer.sendRequest("GET", "/blocks")).json().people).toEqual([]);
  });

  test("cannot be removed by the blocked person", async () => {
    const { viewer, owner } = await addViewerAndOwner("a blocked person");
    await viewer.sendRequest("DELETE", `/blocks/${owner.id}`);
    expect((await sendFriendRequest(viewer, owner)).statusCode).toBe(404);
  });

  test("leaves two strangers when it is removed", async () => {
    const { viewer, owner } = await addViewerAndOwner("a blocked person");
    await owner.sendRequest("DELETE", `/blocks/${viewer.id}`);
    expect((await sendFriendRequest(viewer, owner)).json().status).toBe("pending");
  });

  test("cannot name the caller", async () => {
    const user = await server.addUser();
    expect((await user.sendRequest("PUT", `/blocks/${user.id}`)).statusCode).toBe(400);
  });
});
