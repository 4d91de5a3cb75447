import { eq } from "drizzle-orm";
import { hash } from "node:crypto";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startTestServer, type TestUser } from "../../../../test/support/testServer";
import { computeStoredPhoneHash } from "./phoneHash";
import { users } from "./tables";

const server = await startTestServer({ smsDomain: "sms.example.com" });
afterAll(server.close);

function requestCode(user: TestUser, phoneNumber: string) {
  return user.sendRequest("POST", "/me/phone/code", { phoneNumber });
}

function submitLatestCode(user: TestUser, phoneNumber: string) {
  return user.sendRequest("PUT", "/me/phone", { phoneNumber, code: server.getLatestCode() });
}

async function addVerifiedUser(phoneNumber: string) {
  const user = await server.addUser();
  await requestCode(user, phoneNumber);
  await submitLatestCode(user, phoneNumber);
  return user;
}

async function findOwnerId(phoneNumber: string) {
  const { db, appSecret } = server.context;
  const phoneHash = computeStoredPhoneHash(appSecret, hash("sha256", phoneNumber));
  const [owner] = await db.select().from(users).where(eq(users.phoneHash, phoneHash));
  return owner?.id;
}

test("the code is mailed to the number at the SMS domain", async () => {
  await requestCode(await server.addUser(), "+14155550101");

  expect(server.sentMail.at(-1)?.to).toBe("+14155550101@sms.example.com");
});

test("a verified number is stored as a keyed hash", async () => {
  const user = await addVerifiedUser("+14155550102");

  expect(await findOwnerId("+14155550102")).toBe(user.id);
});

test("a code for another number gets a 400, which keeps the user signed in", async () => {
  const user = await server.addUser();
  await requestCode(user, "+14155550103");

  expect((await submitLatestCode(user, "+14155550104")).statusCode).toBe(400);
  expect(await findOwnerId("+14155550104")).toBeUndefined();
});

test("another user's code gets a 400", async () => {
  await requestCode(await server.addUser(), "+14155550105");

  expect((await submitLatestCode(await server.addUser(), "+14155550105")).statusCode).toBe(400);
});

test("a number moves to the user who verified it last", async () => {
  await addVerifiedUser("+14155550106");
  const newOwner = await addVerifiedUser("+14155550106");

  expect(await findOwnerId("+14155550106")).toBe(newOwner.id);
});

test("a removed number has no owner", async () => {
  const user = await addVerifiedUser("+14155550107");

  await user.sendRequest("DELETE", "/me/phone");

  expect(await findOwnerId("+14155550107")).toBeUndefined();
});

test("a user's sixth code in an hour gets a 429", async () => {
  const user = await server.addUser();
  for (let index = 0; index < 5; index++) await requestCode(user, `+1415555011${index}`);

  expect((await requestCode(user, "+14155550115")).statusCode).toBe(429);
});

test("a server without an SMS domain responds 503", async () => {
  const otherServer = await startTestServer({ logLevel: "silent" });
  onTestFinished(otherServer.close);

  const response = await requestCode(await otherServer.addUser(), "+14155550120");

  expect([response.statusCode, response.json().code]).toEqual([503, "sms_not_configured"]);
});
