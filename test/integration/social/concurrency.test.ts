import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../support/testServer";
import {
  acceptRequest,
  addFriends,
  addStrangers,
  createFriendRequest,
  getFriendList,
  getSortedStatuses,
  insertFriendships,
  listUndeliveredNudges,
  sendFriendRequest,
  sendNudge,
} from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function addUsers(count: number) {
  return Promise.all(Array.from({ length: count }, () => server.addUser()));
}

describe("simultaneous requests", () => {
  test("store one of ten nudges", async () => {
    const { ada, ben } = await addFriends(server);
    const responses = await Promise.all(Array.from({ length: 10 }, () => sendNudge(ada, ben)));
    expect(getSortedStatuses(responses)).toEqual([200, ...Array(9).fill(429)]);
    expect(await listUndeliveredNudges(ben)).toHaveLength(1);
  });

  test("make one friendship from crossed requests", { repeats: 5 }, async () => {
    const { ada, ben } = await addStrangers(server);
    const responses = await Promise.all([sendFriendRequest(ada, ben), sendFriendRequest(ben, ada)]);
    expect(getSortedStatuses(responses)).toEqual([200, 200]);
    expect(await getFriendList(ada)).toMatchObject({
      friends: [{ id: ben.id }],
      incoming: [],
      outgoing: [],
    });
  });

  test("leave at most 20 outgoing requests", async () => {
    const ada = await server.addUser();
    await insertFriendships(server, ada, 19, "pending");
    const recipients = await addUsers(4);
    const responses = await Promise.all(recipients.map((user) => sendFriendRequest(ada, user)));
    expect(getSortedStatuses(responses)).toEqual([200, 409, 409, 409]);
    expect((await getFriendList(ada)).outgoing).toHaveLength(20);
  });

  test("give the person who accepts no 201st friend", async () => {
    const ada = await server.addUser();
    await insertFriendships(server, ada, 199, "accepted");
    const senders = await addUsers(4);
    const ids = await Promise.all(senders.map((sender) => createFriendRequest(sender, ada)));
    const responses = await Promise.all(ids.map((id) => acceptRequest(ada, id)));
    expect(getSortedStatuses(responses)).toEqual([204, 409, 409, 409]);
    expect((await getFriendList(ada)).friends).toHaveLength(200);
  });

  test("give the sender no 201st friend", async () => {
    const ada = await server.addUser();
    await insertFriendships(server, ada, 199, "accepted");
    const recipients = await addUsers(4);
    const ids = await Promise.all(recipients.map((user) => createFriendRequest(ada, user)));
    const responses = await Promise.all(
      recipients.map((user, index) => acceptRequest(user, ids[index]!)),
    );
    expect(getSortedStatuses(responses)).toEqual([204, 409, 409, 409]);
    expect((await getFriendList(ada)).friends).toHaveLength(200);
  });

  test("make no 201st friend from crossed requests", async () => {
    const ada = await server.addUser();
    await insertFriendships(server, ada, 199, "accepted");
    const senders = await addUsers(4);
    await Promise.all(senders.map((sender) => createFriendRequest(sender, ada)));
    await Promise.all(senders.map((sender) => sendFriendRequest(ada, sender)));
    expect((await getFriendList(ada)).friends).toHaveLength(200);
  });

  test("leave no friendship when a block races an accept", { repeats: 5 }, async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await Promise.all([acceptRequest(ben, id), ada.sendRequest("PUT", `/blocks/${ben.id}`)]);
    expect((await getFriendList(ben)).friends).toEqual([]);
  });

  test("leave no request when a block races it", { repeats: 5 }, async () => {
    const { ada, ben } = await addStrangers(server);
    await Promise.all([sendFriendRequest(ben, ada), ada.sendRequest("PUT", `/blocks/${ben.id}`)]);
    expect((await getFriendList(ada)).incoming).toEqual([]);
  });
});
