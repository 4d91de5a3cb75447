import { boardSchema } from "@unlatch/core/contract/board";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";

const server = await startTestServer();
afterAll(server.close);

test("the JSON that PostgreSQL builds has exactly the fields of boardSchema", async () => {
  const user = await server.addUser();

  const board = (await user.sendRequest("GET", "/board/week")).json();

  expect(board).toEqual(boardSchema.parse(board));
});

test("a display name with quotes and a backslash is escaped", async () => {
  const displayName = 'Zoë "Z" \\o/';
  const user = await server.addUser({ displayName });

  const board = (await user.sendRequest("GET", "/board/week")).json();

  expect(board.entries).toMatchObject([{ displayName }]);
});
