import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";

test("GET /health responds 200 while the database is reachable", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);

  const response = await server.createClient().sendRequest("GET", "/health");

  expect(response.statusCode).toBe(200);
});
