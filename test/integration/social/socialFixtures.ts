import { friendships } from "@unlatch/backend/features/friends/tables";
import { computeStoredPhoneHash } from "@unlatch/backend/features/users/phoneHash";
import { users } from "@unlatch/backend/features/users/tables";
import type { Board } from "@unlatch/core/contract/board";
import type { FriendList } from "@unlatch/core/contract/friends";
import { hash, randomBytes } from "node:crypto";
import { expect } from "vitest";
import { createSessionUpload } from "../../../dev/friends/seedDemoFriends";
import type { TestServer, TestUser } from "../../support/testServer";

export function sendFriendRequest(sender: TestUser, recipient: { username: string }) {
  return sender.sendRequest("POST", "/friends/requests", { username: recipient.username });
}

export async function createFriendRequest(sender: TestUser, recipient: TestUser): Promise<string> {
  const response = await sendFriendRequest(sender, recipient);
  expect(response.statusCode).toBe(200);
  return response.json().id;
}

export function acceptRequest(recipient: TestUser, requestId: string) {
  return recipient.sendRequest("POST", `/friends/requests/${requestId}/accept`);
}

export async function makeFriends(sender: TestUser, recipient: TestUser) {
  const response = await acceptRequest(recipient, await createFriendRequest(sender, recipient));
  expect(response.statusCode).toBe(204);
}

export async function addStrangers(server: TestServer) {
  const ada = await server.addUser({ displayName: "Ada" });
  const ben = await server.addUser({ displayName: "Ben" });
  return { ada, ben };
}

export async function addFriends(server: TestServer) {
  const { ada, ben } = await addStrangers(server);
  await makeFriends(ada, ben);
  return { ada, ben };
}

/** Inserts `count` new users, each with a request from `user` in the given `status`. */
export async function insertFriendships(
  { context: { db } }: TestServer,
  user: TestUser,
  count: number,
  status: "accepted" | "pending",
) {
  const { createdAt } = user;
  const newUsers = Array.from({ length: count }, () => {
    const name = randomBytes(8).toString("hex");
    return { username: name, displayName: name, inviteCode: name, createdAt };
  });
  const rows = await db.insert(users).values(newUsers).returning({ toId: users.id });
  await db
    .insert(friendships)
    .values(rows.map(({ toId }) => ({ fromId: user.id, toId, status, createdAt })));
}

export function hashPhoneNumber(phoneNumber: string) {
  return hash("sha256", phoneNumber);
}

export function addUserWithPhone(server: TestServer, phoneNumber: string) {
  const phoneHash = computeStoredPhoneHash(server.context.appSecret, hashPhoneNumber(phoneNumber));
  return server.addUser({ phoneHash });
}

/** The session is live when `durationMin` is null. */
export async function uploadSession(user: TestUser, startAt: string, durationMin: number | null) {
  const session = createSessionUpload(Date.parse(startAt), durationMin);
  const response = await user.sendRequest("POST", "/sessions", { sessions: [session] });
  expect(response.json().results).toMatchObject([{ accepted: true }]);
  return session;
}

export function sendNudge(sender: TestUser, recipient: TestUser) {
  return sender.sendRequest("POST", `/friends/${recipient.id}/nudge`);
}

export async function getFriendList(user: TestUser): Promise<FriendList> {
  return (await user.sendRequest("GET", "/friends")).json();
}

export async function getBoard(user: TestUser): Promise<Board> {
  return (await user.sendRequest("GET", "/board/week")).json();
}

export async function listUndeliveredNudges(user: TestUser) {
  return (await user.sendRequest("GET", "/nudges")).json().nudges;
}

export function getSortedStatuses(responses: { statusCode: number }[]) {
  return responses.map((response) => response.statusCode).sort();
}
