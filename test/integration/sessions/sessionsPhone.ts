import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { createTestPhone } from "../../support/testPhone";

export type SessionsPhone = Awaited<ReturnType<typeof startSessionsPhone>>;

/** Returns a signed-in phone with the app open and no periodic wakes. */
export async function startSessionsPhone(
  backend: Parameters<typeof createTestPhone>[0],
  user: { id: string; token: string },
) {
  const phone = createTestPhone(backend, { periodicWakeIntervalMs: Infinity });
  await phone.signIn(user);
  const getService = () => phone.getAccount().sessions;
  const getSessionsState = () => getService().store.getState();

  return {
    ...phone,
    getService,
    getSessionsState,
    async recordSessions(...sessions: SessionRecord[]) {
      for (const session of sessions) await getService().recordSession(session);
      await phone.waitUntilIdle();
    },
    async deleteSession(session: SessionRecord) {
      await getService().deleteSession(session);
      await phone.waitUntilIdle();
    },
    async readMonth(month: string) {
      await getService().loadMonth(month);
      return getSessionsState().sessionsByMonth[month]!;
    },
    relaunchApp() {
      phone.killApp();
      return phone.openApp();
    },
    /** Returns the session ids of each upload that the app attempted. */
    listUploadBatches(): string[][] {
      return phone.network.requests
        .filter(({ method, path }) => method === "POST" && path === "/sessions")
        .map(({ body }) => JSON.parse(body!).sessions.map(({ id }: { id: string }) => id));
    },
  };
}
