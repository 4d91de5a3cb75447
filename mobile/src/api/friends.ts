import {
  contactMatchResponseSchema,
  friendListSchema,
  friendProfileSchema,
  peopleSchema,
  sentFriendRequestSchema,
  type FriendList,
  type FriendProfile,
  type NewFriendRequest,
  type Person,
  type PhoneMatch,
  type SentFriendRequest,
} from "@unlatch/core/contract/friends";
import type { ApiClient } from "./client";

export function getFriendList(api: ApiClient): Promise<FriendList> {
  return api.requestJson(friendListSchema, { method: "GET", path: "/friends" });
}

export function getFriendProfile(api: ApiClient, userId: string): Promise<FriendProfile> {
  return api.requestJson(friendProfileSchema, { method: "GET", path: `/friends/${userId}` });
}

export function removeFriend(api: ApiClient, userId: string): Promise<void> {
  return api.sendRequest({ method: "DELETE", path: `/friends/${userId}` });
}

export function sendFriendRequest(
  api: ApiClient,
  body: NewFriendRequest,
): Promise<SentFriendRequest> {
  return api.requestJson(sentFriendRequestSchema, {
    method: "POST",
    path: "/friends/requests",
    body,
  });
}

export function acceptFriendRequest(api: ApiClient, requestId: string): Promise<void> {
  return api.sendRequest({ method: "POST", path: `/friends/requests/${requestId}/accept` });
}

export function declineFriendRequest(api: ApiClient, requestId: string): Promise<void> {
  return api.sendRequest({ method: "POST", path: `/friends/requests/${requestId}/decline` });
}

export function cancelFriendRequest(api: ApiClient, requestId: string): Promise<void> {
  return api.sendRequest({ method: "DELETE", path: `/friends/requests/${requestId}` });
}

export async function searchPeople(api: ApiClient, username: string): Promise<Person[]> {
  const { people } = await api.requestJson(peopleSchema, {
    method: "GET",
    path: "/people",
    query: { username },
  });
  return people;
}

export async function matchPhoneHashes(
  api: ApiClient,
  phoneHashes: string[],
): Promise<PhoneMatch[]> {
  const { matches } = await api.requestJson(contactMatchResponseSchema, {
    method: "POST",
    path: "/contacts/match",
    body: { phoneHashes },
  });
  return matches;
}

export async function listBlockedPeople(api: ApiClient): Promise<Person[]> {
  const { people } = await api.requestJson(peopleSchema, { method: "GET", path: "/blocks" });
  return people;
}

export function blockPerson(api: ApiClient, userId: string): Promise<void> {
  return api.sendRequest({ method: "PUT", path: `/blocks/${userId}` });
}

export function unblockPerson(api: ApiClient, userId: string): Promise<void> {
  return api.sendRequest({ method: "DELETE", path: `/blocks/${userId}` });
}
