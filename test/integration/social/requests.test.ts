import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../support/testServer";
import {
  acceptRequest,
  addFriends,
  addStrangers,
  createFriendRequest,
  getFriendList,
  sendFriendRequest,
} from "./socialFixtures";

const EMPTY_LIST = { friends: [], incoming: [], outgoing: [] };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe("sending a friend request", () => {
  test("lists the request for both people", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    expect((await getFriendList(ada)).outgoing).toMatchObject([{ id, person: { id: ben.id } }]);
    expect((await getFriendList(ben)).incoming).toMatchObject([{ id, person: { id: ada.id } }]);
  });

  test("ignores case, spaces and a leading @ in a username", async () => {
    const { ada, ben } = await addStrangers(server);
    const response = await sendFriendRequest(ada, { username: ` @${ben.username.toUpperCase()} ` });
    expect(response.json()).toMatchObject({ status: "pending", person: { id: ben.id } });
  });

  test("ignores case, spaces and dashes in an invite code", async () => {
    const ada = await server.addUser();
    const ben = await server.addUser({ inviteCode: "ABCD2345" });
    const response = await ada.sendRequest("POST", "/friends/requests", {
      inviteCode: " abcd-23 45",
    });
    expect(response.json()).toMatchObject({ status: "pending", person: { id: ben.id } });
  });

  test("names the field of an unknown invite code", async () => {
    const ada = await server.addUser();
    const response = await ada.sendRequest("POST", "/friends/requests", { inviteCode: "00000000" });
    expect(response.json()).toMatchObject({ code: "unknown_person", field: "inviteCode" });
  });

  test("refuses the sender's own username", async () => {
    const ada = await server.addUser();
    expect((await sendFriendRequest(ada, ada)).json().code).toBe("own_account");
  });

  test("refuses a request to a friend", async () => {
    const { ada, ben } = await addFriends(server);
    expect((await sendFriendRequest(ben, ada)).json().code).toBe("already_friends");
  });

  test("returns the pending request when repeated", async () => {
    const { ada, ben } = await addStrangers(server);
    expect(await createFriendRequest(ada, ben)).toBe(await createFriendRequest(ada, ben));
  });

  test("turns crossed requests into a friendship", async () => {
    const { ada, ben } = await addStrangers(server);
    await sendFriendRequest(ada, ben);
    expect((await sendFriendRequest(ben, ada)).json().status).toBe("accepted");
    expect(await getFriendList(ada)).toMatchObject({ ...EMPTY_LIST, friends: [{ id: ben.id }] });
  });
});

describe("answering a friend request", () => {
  test("accepts twice without an error", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await acceptRequest(ben, id);
    expect((await acceptRequest(ben, id)).statusCode).toBe(204);
  });

  test("removes a declined request from both lists", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await ben.sendRequest("POST", `/friends/requests/${id}/decline`);
    expect(await getFriendList(ada)).toEqual(EMPTY_LIST);
    expect(await getFriendList(ben)).toEqual(EMPTY_LIST);
  });

  test("does not accept a declined request", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await ben.sendRequest("POST", `/friends/requests/${id}/decline`);
    expect((await acceptRequest(ben, id)).statusCode).toBe(404);
  });

  test("needs a new acceptance when the person who declined sends a request", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await ben.sendRequest("POST", `/friends/requests/${id}/decline`);
    expect((await sendFriendRequest(ben, ada)).json().status).toBe("pending");
  });

  test("removes a cancelled request from the recipient's list", async () => {
    const { ada, ben } = await addStrangers(server);
    await ada.sendRequest("DELETE", `/friends/requests/${await createFriendRequest(ada, ben)}`);
    expect(await getFriendList(ben)).toEqual(EMPTY_LIST);
  });

  test("does not let the sender accept", async () => {
    const { ada, ben } = await addStrangers(server);
    expect((await acceptRequest(ada, await createFriendRequest(ada, ben))).statusCode).toBe(404);
  });

  test("does not restore a removed friendship from its old request id", async () => {
    const { ada, ben } = await addStrangers(server);
    const id = await createFriendRequest(ada, ben);
    await acceptRequest(ben, id);
    await ada.sendRequest("DELETE", `/friends/${ben.id}`);
    expect((await acceptRequest(ben, id)).statusCode).toBe(404);
  });
});
