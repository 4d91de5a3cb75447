import { compactVerify, decodeProtectedHeader } from "jose";
import type { KeyObject, X509Certificate } from "node:crypto";
import { z } from "zod";
import { InvalidProofError } from "../errors";
import { assertChainValidAt, verifyCertificateChain, type VerifiedChain } from "./certificateChain";

// The third entry is ignored: trust comes from the configured root.
const x5cSchema = z.tuple([z.string(), z.string(), z.string()]);
const payloadSchema = z.looseObject({ signedDate: z.number() });

export type SignedPayload = z.infer<typeof payloadSchema>;

function readX5cHeader(jws: string) {
  try {
    return x5cSchema.parse(decodeProtectedHeader(jws).x5c);
  } catch {
    throw new InvalidProofError("the JWS has no x5c header with three entries");
  }
}

async function verifySignature(jws: string, leafKey: KeyObject): Promise<SignedPayload> {
  try {
    const { payload } = await compactVerify(jws, leafKey, { algorithms: ["ES256"] });
    return payloadSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  } catch (error) {
    throw new InvalidProofError(`the JWS is invalid: ${String(error)}`);
  }
}

/** Returns a function that resolves to the payload of a JWS signed under `rootCertificate`. */
export function createJwsVerifier(
  rootCertificate: X509Certificate,
): (jws: string) => Promise<SignedPayload> {
  // An entry is added only for a header that Apple signed, so there is one per signing certificate.
  const verifiedChains = new Map<string, VerifiedChain>();

  return async (jws) => {
    const [leaf, intermediate] = readX5cHeader(jws);
    const cacheKey = `${leaf}.${intermediate}`;
    const chain =
      verifiedChains.get(cacheKey) ??
      verifyCertificateChain(
        Buffer.from(leaf, "base64"),
        Buffer.from(intermediate, "base64"),
        rootCertificate,
      );
    const payload = await verifySignature(jws, chain.leafKey);
    verifiedChains.set(cacheKey, chain);
    // Not the current time: phones keep sending transactions whose leaf has since expired.
    assertChainValidAt(chain, payload.signedDate);
    return payload;
  };
}
