import { toSessionUpload } from "@unlatch/core/sessions/wireFormat";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  createDailySessions,
  createLiveSession,
  createSession,
  discardSession,
} from "../../../../test/support/sessionFixtures";
import { readHistoryPage, uploadSessions } from "../../../../test/support/sessionRequests";
import {
  startTestServer,
  WEDNESDAY_NOON_MS,
  type TestServer,
  type TestUser,
} from "../../../../test/support/testServer";

const MORNING = "2027-01-06T07:00:00Z";

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
  user = await server.addUser();
});

describe("POST /sessions", () => {
  test("scores a session itself and ignores a client's XP", async () => {
    const upload = toSessionUpload(createSession(MORNING, 45));
    await user.sendRequest("POST", "/sessions", { sessions: [{ ...upload, xp: 9999 }] });
    expect((await readHistoryPage(user)).sessions).toEqual([
      {
        ...upload,
        userId: user.id,
        day: "2027-01-06",
        durationMin: 45,
        focusMin: 45,
        xp: 70,
        counted: true,
      },
    ]);
  });

  test("dates a session in its own time zone", async () => {
    await uploadSessions(user, [
      createSession("2027-01-04T18:15:00Z", 45, { timezone: "Asia/Kathmandu" }),
    ]);
    expect((await readHistoryPage(user)).sessions).toMatchObject([{ day: "2027-01-05" }]);
  });

  test("cuts a long session to 8 hours", async () => {
    await uploadSessions(user, [createSession("2027-01-05T07:00:00Z", 600)]);
    expect((await readHistoryPage(user)).sessions).toMatchObject([{ durationMin: 480 }]);
  });

  test.each([
    ["end_before_start", createSession(MORNING, -1)],
    ["unknown_timezone", createSession(MORNING, 45, { timezone: "Mars/Olympus" })],
    ["in_future", createLiveSession("2027-01-06T12:05:01Z")],
    ["in_future", createSession("2027-01-06T11:30:00Z", 45)],
    ["end_status_mismatch", createLiveSession(MORNING, { status: "ended" })],
    ["end_status_mismatch", createLiveSession(MORNING, { endMs: WEDNESDAY_NOON_MS })],
    ["start_out_of_range", createSession("0000-01-01T00:00:00Z", 45)],
  ])("refuses one session as %s and accepts the rest", async (reason, impossible) => {
    const valid = createSession("2027-01-05T07:00:00Z", 45);
    expect(await uploadSessions(user, [impossible, valid])).toEqual([
      { id: impossible.id, accepted: false, reason },
      { id: valid.id, accepted: true },
    ]);
  });

  test("accepts a start exactly five minutes ahead", async () => {
    const results = await uploadSessions(user, [createLiveSession("2027-01-06T12:05:00Z")]);
    expect(results).toMatchObject([{ accepted: true }]);
  });

  test("refuses another user's id and leaves their session unchanged", async () => {
    const session = createSession(MORNING, 45);
    await uploadSessions(user, [session]);
    const results = await uploadSessions(await server.addUser(), [discardSession(session)]);
    expect(results).toMatchObject([{ accepted: false, reason: "id_in_use" }]);
    expect((await readHistoryPage(user)).sessions).toMatchObject([{ status: "ended" }]);
  });

  test("rejects more than 200 sessions", async () => {
    const sessions = createDailySessions("2026-01-01", 201).map(toSessionUpload);
    const response = await user.sendRequest("POST", "/sessions", { sessions });
    expect(response.json()).toMatchObject({ code: "invalid_field", field: "sessions" });
  });

  test("changes nothing for a repeated batch", async () => {
    const sessions = createDailySessions("2027-01-01", 3);
    await uploadSessions(user, sessions);
    const { nextCursor } = await readHistoryPage(user);
    await uploadSessions(user, sessions);
    expect(await readHistoryPage(user, nextCursor)).toEqual({
      sessions: [],
      nextCursor,
      hasMore: false,
    });
  });
});

describe("GET /sessions", () => {
  test("pages through a long history", async () => {
    await uploadSessions(user, createDailySessions("2025-01-01", 501));
    const firstPage = await readHistoryPage(user);
    const secondPage = await readHistoryPage(user, firstPage.nextCursor);
    expect([firstPage.sessions.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.sessions.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test("after a deletion, brings only the sessions whose score changed", async () => {
    const streak = createDailySessions("2027-01-01", 3);
    await uploadSessions(user, [...streak, createSession(MORNING, 45)]);
    const { nextCursor } = await readHistoryPage(user);
    await uploadSessions(user, [discardSession(streak[1]!)]);
    expect((await readHistoryPage(user, nextCursor)).sessions).toMatchObject([
      { id: streak[1]!.id, status: "discarded", xp: 0, counted: false },
      { id: streak[2]!.id, xp: 70 },
    ]);
  });

  test("skips no change while uploads commit concurrently", async () => {
    const xpById = new Map<string, number>();
    let cursor = "";
    async function readNextPage() {
      const page = await readHistoryPage(user, cursor);
      for (const { id, xp } of page.sessions) xpById.set(id, xp);
      cursor = page.nextCursor;
    }

    let isUploading = true;
    const sessions = createDailySessions("2026-12-01", 20).reverse();
    const uploads = Promise.all(sessions.map((session) => uploadSessions(user, [session]))).finally(
      () => {
        isUploading = false;
      },
    );
    while (isUploading) await readNextPage();
    await uploads;
    await readNextPage();

    const history = await readHistoryPage(user);
    expect(xpById).toEqual(new Map(history.sessions.map(({ id, xp }) => [id, xp])));
  });

  test("rejects a malformed cursor", async () => {
    const response = await user.sendRequest("GET", "/sessions?cursor=latest");
    expect(response.json()).toMatchObject({ code: "invalid_field", field: "cursor" });
  });
});
