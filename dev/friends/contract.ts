// Shared by the routes and their client, so that the server imports no phone code.

export const FRIEND_ACTIONS = ["train", "nudge", "request"] as const;

export type FriendAction = (typeof FRIEND_ACTIONS)[number];

export type SentPush = { id: string; senderName: string; recipientName: string };
