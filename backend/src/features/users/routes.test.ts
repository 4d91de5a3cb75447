import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";

const server = await startTestServer();
afterAll(server.close);

test("a new account is at level 0 and owns the starter characters", async () => {
  const user = await server.addUser();

  const response = await user.sendRequest("GET", "/me");

  expect(response.json()).toMatchObject({
    id: user.id,
    level: 0,
    totalXp: 0,
    dailyGoalMin: 30,
    pro: false,
    ownedCharacterIds: ["kettle", "sprout", "dash"],
    achievements: [],
    records: [],
  });
});

test("the profile omits the phone hash", async () => {
  const user = await server.addUser({ phoneHash: "stored-hash" });

  const response = await user.sendRequest("GET", "/me");

  expect(response.json().hasPhoneNumber).toBe(true);
  expect(response.body).not.toContain("stored-hash");
});

test("an update stores each field in its normalized form", async () => {
  const user = await server.addUser();
  const fields = { characterId: "dash", dailyGoalMin: 45, timezone: "Asia/Kathmandu" };

  await user.sendRequest("PATCH", "/me", { ...fields, displayName: " Zoë ", username: "@Zoe_9 " });

  const response = await user.sendRequest("GET", "/me");
  expect(response.json()).toMatchObject({ ...fields, displayName: "Zoë", username: "zoe_9" });
});

test.each([
  [{ displayName: "Sam" }, true],
  [{ timezone: "Europe/Oslo" }, false],
  [{}, false],
])("after the update %j, onboarded is %s", async (update, expected) => {
  const user = await server.addUser({ onboarded: false });

  const response = await user.sendRequest("PATCH", "/me", update);

  expect(response.json().onboarded).toBe(expected);
});

test("one of two users who claim a username together gets a 409 that names the field", async () => {
  const rivals = [await server.addUser(), await server.addUser()];

  const responses = await Promise.all(
    rivals.map((user) => user.sendRequest("PATCH", "/me", { username: "lifter" })),
  );

  const conflicts = responses.filter(({ statusCode }) => statusCode === 409);
  expect(conflicts.map((response) => response.json())).toMatchObject([
    { code: "username_taken", field: "username" },
  ]);
});

test.each([
  ["characterId", "ember"],
  ["characterId", "rusty"],
  ["characterId", "unknown"],
  ["timezone", "Mars/Olympus"],
  ["dailyGoalMin", 14],
  ["dailyGoalMin", 181],
  ["username", "no spaces"],
  ["totalXp", 9000],
])("%s %j gets a 400 that names the field and changes nothing", async (field, value) => {
  const user = await server.addUser({ displayName: "Before" });

  const response = await user.sendRequest("PATCH", "/me", { displayName: "After", [field]: value });

  expect(response.statusCode).toBe(400);
  expect(response.json().field).toBe(field);
  expect((await user.sendRequest("GET", "/me")).json().displayName).toBe("Before");
});
