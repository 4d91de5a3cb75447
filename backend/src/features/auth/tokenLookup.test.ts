import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";

const server = await startTestServer();
afterAll(server.close);

test("concurrent requests each get the account of their own token", async () => {
  const [ada, ben] = await Promise.all([server.addUser(), server.addUser()]);
  const clients = [ben, server.createClient("unknown-token"), ada, ben];

  const responses = await Promise.all(clients.map((client) => client.sendRequest("GET", "/me")));

  expect(responses.map((response) => response.json())).toMatchObject([
    { id: ben.id },
    { code: "invalid_token" },
    { id: ada.id },
    { id: ben.id },
  ]);
});
