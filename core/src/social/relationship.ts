import type { FriendList } from "../contract/friends";

type Relationship = "friend" | "incoming" | "outgoing" | "none";

/** Returns how the owner of `list` is related to `userId`. */
export function getRelationship(list: FriendList, userId: string): Relationship {
  if (list.friends.some(({ id }) => id === userId)) return "friend";
  if (list.incoming.some(({ person }) => person.id === userId)) return "incoming";
  if (list.outgoing.some(({ person }) => person.id === userId)) return "outgoing";
  return "none";
}
