import { CompactSign, decodeProtectedHeader } from "jose";
import { describe, expect, test } from "vitest";
import {
  generateCertificateChain,
  type ChainOverrides,
} from "../../../../../dev/store/certificateChain";
import { createStoreSigner } from "../../../../../dev/store/signer";
import { createTransaction } from "../../../../../test/support/appStore";
import { createAppStoreVerifier } from "./appStoreVerifier";

const chain = await generateCertificateChain();
const signer = createStoreSigner(chain);
const verifier = createAppStoreVerifier(signer.appStore);
const transaction = createTransaction({ signedDate: Date.parse("2022-06-01T00:00:00Z") });

const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString("base64url");
const offsetSignedDate = (seconds: number) => new Date(transaction.signedDate + seconds * 1000);

function expectRejection(verification: Promise<unknown>, reason: string) {
  const expected = { code: "invalid_proof", reason: expect.stringContaining(reason) };
  return expect(verification).rejects.toMatchObject(expected);
}

async function verifyUnderChain(overrides: ChainOverrides) {
  const { appStore, signTransaction } = createStoreSigner(
    await generateCertificateChain(overrides),
  );
  return createAppStoreVerifier(appStore).verifyTransaction(await signTransaction(transaction));
}

describe("certificate chain", () => {
  test.each<[string, ChainOverrides]>([
    ["a leaf that expired after signing", { leaf: { notAfter: offsetSignedDate(3600) } }],
    ["a leaf that expired 59 s before signing", { leaf: { notAfter: offsetSignedDate(-59) } }],
  ])("accepts %s", async (_name, overrides) => {
    await expect(verifyUnderChain(overrides)).resolves.toMatchObject(transaction);
  });

  test.each<[string, ChainOverrides, string]>([
    ["a leaf without Apple's extension", { leaf: { markerOid: undefined } }, "leaf lacks"],
    [
      "an intermediate without it",
      { intermediate: { markerOid: undefined } },
      "intermediate lacks",
    ],
    ["an intermediate that is no CA", { intermediate: { isAuthority: false } }, "not a CA"],
    ["a leaf expired for 61 s", { leaf: { notAfter: offsetSignedDate(-61) } }, "signedDate"],
    ["a leaf that is not yet valid", { leaf: { notBefore: offsetSignedDate(61) } }, "signedDate"],
    ["an expired root", { root: { notAfter: offsetSignedDate(-61) } }, "signedDate"],
  ])("rejects %s", async (_name, overrides, reason) => {
    await expectRejection(verifyUnderChain(overrides), reason);
  });

  test("rejects another root's chain that lists the trusted root as its third entry", async () => {
    const otherSigner = createStoreSigner({
      ...(await generateCertificateChain()),
      root: chain.root,
    });

    const jws = await otherSigner.signTransaction(transaction);

    await expectRejection(verifier.verifyTransaction(jws), "configured root");
  });

  test("rejects a leaf that the trusted intermediate did not issue", async () => {
    const { leaf } = await generateCertificateChain();

    const jws = await createStoreSigner({ ...chain, leaf }).signTransaction(transaction);

    await expectRejection(verifier.verifyTransaction(jws), "leaf was not issued");
  });

  test("checks signedDate against a cached chain", async () => {
    await verifier.verifyTransaction(await signer.signTransaction(transaction));

    const jws = await signer.signTransaction({ ...transaction, signedDate: 0 });

    await expectRejection(verifier.verifyTransaction(jws), "signedDate");
  });
});

describe("transaction", () => {
  test("rejects an altered payload", async () => {
    const [header, , signature] = (await signer.signTransaction(transaction)).split(".");
    const [, otherPayload] = (await signer.signTransaction(createTransaction())).split(".");

    const jws = `${header}.${otherPayload}.${signature}`;

    await expectRejection(verifier.verifyTransaction(jws), "signature verification failed");
  });

  test.each(["none", "HS256", "ES384"])("rejects the algorithm %s", async (alg) => {
    const validJws = await signer.signTransaction(transaction);
    const [, payload, signature] = validJws.split(".");
    const header = encodeSegment({ ...decodeProtectedHeader(validJws), alg });

    await expectRejection(verifier.verifyTransaction(`${header}.${payload}.${signature}`), '"alg"');
  });

  test("rejects the single-certificate header that Xcode produces", async () => {
    const jws = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: "ES256", x5c: [chain.leaf.certificate.toString("base64")] })
      .sign(chain.leaf.privateKey);

    await expectRejection(verifier.verifyTransaction(jws), "three entries");
  });

  test.each([
    [{ bundleId: "com.example.other" }, "bundleId"],
    [{ environment: "Xcode" }, "environment"],
    [{ environment: "LocalTesting" }, "environment"],
  ])("rejects %o", async (overrides, reason) => {
    const jws = await signer.signTransaction({ ...transaction, ...overrides });

    await expectRejection(verifier.verifyTransaction(jws), reason);
  });
});

describe("notification", () => {
  const envelope = { notificationType: "TEST", signedDate: transaction.signedDate };
  const app = { bundleId: signer.appStore.bundleId, appAppleId: signer.appStore.appId };

  test("rejects another app id in Production", async () => {
    const data = { environment: "Production", appAppleId: 7 };

    const jws = await signer.signNotification({ ...envelope, data });

    await expectRejection(verifier.verifyNotification(jws), "appAppleId");
  });

  test.each([
    ["data", { bundleId: app.bundleId, environment: "Sandbox" }],
    ["summary", { ...app, environment: "Production" }],
    ["appData", { ...app, environment: "Production" }],
    ["externalPurchaseToken", { ...app, externalPurchaseId: "b2158121" }],
  ])("accepts a %s body", async (bodyName, body) => {
    const jws = await signer.signPayload({ ...envelope, [bodyName]: body });

    expect(await verifier.verifyNotification(jws)).toEqual({
      type: "TEST",
      signedTransaction: null,
    });
  });
});
