export const FRIEND_LIST_KEY = ["friendList"];

export const BLOCKED_PEOPLE_KEY = ["blockedPeople"];

export function getFriendProfileKey(userId: string): string[] {
  return ["friendProfile", userId];
}
