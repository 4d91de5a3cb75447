import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { generateCertificateChain } from "../../../../dev/store/certificateChain";
import { createPurchaseServices } from "./services";

const { certificate } = (await generateCertificateChain()).root;
const APPLE_APP = { APPLE_BUNDLE_ID: "app.unlatch", APPLE_APP_ID: "123" };

function writeTemporaryFile(contents: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), "unlatch-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "file");
  writeFileSync(path, contents);
  return path;
}

test("a bundle id alone enables no store", () => {
  expect(createPurchaseServices({ APPLE_BUNDLE_ID: "app.unlatch" })).toEqual({});
});

test.each([
  ["DER", Buffer.from(certificate.rawData)],
  ["PEM", certificate.toString("pem")],
])("reads a %s root certificate", (_format, contents) => {
  const env = { ...APPLE_APP, APPLE_ROOT_CA_FILE: writeTemporaryFile(contents) };

  expect(createPurchaseServices(env).appStore?.rootCertificate.subject).toBe(certificate.subject);
});

test("reads a service account's key file", () => {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const key = {
    client_email: "backend@example.test",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
  };

  const { googlePlay } = createPurchaseServices({
    GOOGLE_PLAY_PACKAGE_NAME: "app.unlatch",
    GOOGLE_PLAY_KEY_FILE: writeTemporaryFile(JSON.stringify(key)),
  });

  expect(googlePlay?.serviceAccount.email).toBe("backend@example.test");
});

test("names the setting whose file is not a certificate", () => {
  const env = { ...APPLE_APP, APPLE_ROOT_CA_FILE: writeTemporaryFile("<html>") };

  expect(() => createPurchaseServices(env)).toThrow("APPLE_ROOT_CA_FILE: cannot read");
});

test.each([
  [APPLE_APP, "APPLE_ROOT_CA_FILE"],
  [{ GOOGLE_PLAY_PACKAGE_NAME: "app.unlatch" }, "GOOGLE_PLAY_KEY_FILE"],
])("with %o, names the missing %s", (env, missingName) => {
  expect(() => createPurchaseServices(env)).toThrow(`${missingName}: required`);
});
