import { millisecondsInDay } from "date-fns/constants";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";
import { issueNonce } from "./apple/nonces";
import { deleteExpiredCredentials } from "./cleanup";
import { accessTokens, appleNonces, verificationCodes } from "./tables";
import { sendVerificationCode } from "./verificationCodes";

test("cleanup deletes expired codes, nonces and tokens, and keeps valid ones", async () => {
  const { context, clock, addUser, close } = await startTestServer();
  onTestFinished(close);
  async function issueCredentials(email: string) {
    await addUser();
    await issueNonce(context);
    await sendVerificationCode(context, { recipient: email, mailAddress: email });
  }
  await issueCredentials("expired@example.com");
  clock.timeMs += 365 * millisecondsInDay;
  await issueCredentials("valid@example.com");

  await deleteExpiredCredentials(context);

  for (const table of [accessTokens, appleNonces, verificationCodes]) {
    const rows = await context.db.select({ expiresAt: table.expiresAt }).from(table);
    expect(rows.map(({ expiresAt }) => expiresAt.getTime() > clock.timeMs)).toEqual([true]);
  }
});
