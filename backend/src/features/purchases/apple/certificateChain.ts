import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { X509Certificate, type KeyObject } from "node:crypto";
import { InvalidProofError } from "../errors";

const LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1";
const MAX_CLOCK_SKEW_MS = 60_000;

/** The period is the one in which all three certificates are valid. */
export type VerifiedChain = { leafKey: KeyObject; notBeforeMs: number; notAfterMs: number };

/** Node verifies signatures synchronously but exposes no extensions, so both parsers are used. */
function parseCertificate(der: Buffer) {
  try {
    return { native: new X509Certificate(der), fields: new ParsedCertificate(new Uint8Array(der)) };
  } catch {
    throw new InvalidProofError("x5c contains a malformed certificate");
  }
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

/** Applies the checks of Apple's verifier that do not depend on the payload. */
export function verifyCertificateChain(
  leafDer: Buffer,
  intermediateDer: Buffer,
  rootCertificate: X509Certificate,
): VerifiedChain {
  const intermediate = parseCertificate(intermediateDer);
  if (!isIssuedBy(intermediate.native, rootCertificate)) {
    throw new InvalidProofError("the intermediate was not issued by the configured root");
  }
  if (!intermediate.native.ca) throw new InvalidProofError("the intermediate is not a CA");
  if (!intermediate.fields.getExtension(INTERMEDIATE_MARKER_OID)) {
    throw new InvalidProofError(`the intermediate lacks extension ${INTERMEDIATE_MARKER_OID}`);
  }

  const leaf = parseCertificate(leafDer);
  if (!isIssuedBy(leaf.native, intermediate.native)) {
    throw new InvalidProofError("the leaf was not issued by the intermediate");
  }
  if (!leaf.fields.getExtension(LEAF_MARKER_OID)) {
    throw new InvalidProofError(`the leaf lacks extension ${LEAF_MARKER_OID}`);
  }

  const chain = [leaf, intermediate, parseCertificate(rootCertificate.raw)];
  return {
    leafKey: leaf.native.publicKey,
    notBeforeMs: Math.max(...chain.map(({ fields }) => fields.notBefore.getTime())),
    notAfterMs: Math.min(...chain.map(({ fields }) => fields.notAfter.getTime())),
  };
}

export function assertChainValidAt(chain: VerifiedChain, signedDateMs: number): void {
  const isTooEarly = signedDateMs < chain.notBeforeMs - MAX_CLOCK_SKEW_MS;
  const isTooLate = signedDateMs > chain.notAfterMs + MAX_CLOCK_SKEW_MS;
  if (isTooEarly || isTooLate) {
    throw new InvalidProofError(`the chain is not valid at signedDate ${signedDateMs}`);
  }
}
