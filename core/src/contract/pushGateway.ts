export type NudgePayload = { nudgeId: string; senderId: string; senderName: string };

/** Delivers pushes to devices. An operator implements it for the push provider of their choice. */
export type PushGateway = {
  register(token: string, userId: string): Promise<void>;
  /** Rejects when the push was not delivered. */
  send(userId: string, kind: "nudge", payload: NudgePayload): Promise<void>;
};
