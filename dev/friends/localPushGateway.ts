import type { NudgePayload, PushGateway } from "@unlatch/core/contract/pushGateway";

type RecordedPush = { userId: string; kind: "nudge"; payload: NudgePayload };

export type LocalPushGateway = PushGateway & {
  /** Every call of `send`, oldest first, undelivered ones included. */
  sentPushes: RecordedPush[];
  /** Removes and returns the pushes that are waiting for the device with `token`. */
  takeQueuedPushes(token: string): NudgePayload[];
};

/** Records pushes in memory, and queues them for the simulated devices of the recipient. */
export function createLocalPushGateway(): LocalPushGateway {
  const sentPushes: RecordedPush[] = [];
  const devicesByToken = new Map<string, { userId: string; queue: NudgePayload[] }>();

  return {
    sentPushes,
    async register(token, userId) {
      if (devicesByToken.get(token)?.userId === userId) return;
      devicesByToken.set(token, { userId, queue: [] });
    },
    async send(userId, kind, payload) {
      sentPushes.push({ userId, kind, payload });
      const devices = [...devicesByToken.values()].filter((device) => device.userId === userId);
      if (devices.length === 0) throw new Error("The recipient has no registered push token");
      for (const device of devices) device.queue.push(payload);
    },
    takeQueuedPushes: (token) => devicesByToken.get(token)?.queue.splice(0) ?? [],
  };
}
