import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTestPhone } from "../../test/support/testPhone";
import { startTestServer, type TestServer, type TestUser } from "../../test/support/testServer";
import { devFriendRoutes } from "./devFriendRoutes";
import { createFriendControls, type FriendControls } from "./friendControls";
import { createLocalPushGateway } from "./localPushGateway";
import { seedDemoFriends } from "./seedDemoFriends";

let server: TestServer;
let controls: FriendControls;
beforeAll(async () => {
  const pushGateway = createLocalPushGateway();
  server = await startTestServer({ pushGateway });
  server.app.register(devFriendRoutes, { context: server.context, pushGateway });
  controls = createFriendControls(await server.app.listen({ port: 0, host: "127.0.0.1" }));
});
afterAll(() => server.close());

async function getFriendList(user: TestUser) {
  return (await user.sendRequest("GET", "/friends")).json();
}

describe("seedDemoFriends", () => {
  test("adds five friends and one request, however often it runs", async () => {
    const user = await server.addUser();
    await seedDemoFriends(server.context, user.id);
    await seedDemoFriends(server.context, user.id);
    expect(await getFriendList(user)).toMatchObject({
      friends: { length: 5 },
      incoming: { length: 1 },
    });
  });
});

describe("the friend controls", () => {
  test("start and then end a friend's session", async () => {
    const user = await server.addUser();
    await controls.runAction("train", user.id);
    expect((await getFriendList(user)).friends).toMatchObject([{ isTraining: true }]);
    await controls.runAction("train", user.id);
    expect((await getFriendList(user)).friends).toMatchObject([{ isTraining: false }]);
  });

  test("send each request from a new person", async () => {
    const user = await server.addUser();
    await controls.runAction("request", user.id);
    await controls.runAction("request", user.id);
    expect((await getFriendList(user)).incoming).toHaveLength(2);
  });

  test("show a nudge's push once on the recipient's phone", async () => {
    const user = await server.addUser();
    const phone = createTestPhone(server);
    phone.permissions.setPermission("notifications", "granted");
    await phone.signIn(user);
    await controls.runAction("nudge", user.id);
    await controls.receivePushes(phone.notifications.port);
    await controls.receivePushes(phone.notifications.port);
    expect(phone.notifications.shown).toMatchObject([{ title: "Maya Okafor nudged you" }]);
  });

  test("list the pushes that were sent", async () => {
    const user = await server.addUser({ displayName: "Ada" });
    await controls.runAction("nudge", user.id);
    const [latestPush] = await controls.listSentPushes();
    expect(latestPush).toMatchObject({ senderName: "Maya Okafor", recipientName: "Ada" });
  });
});
