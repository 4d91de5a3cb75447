import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from "@peculiar/x509";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

type Credential = { certificate: X509Certificate; privateKey: CryptoKey };

type CertificateOptions = {
  subject: string;
  isAuthority: boolean;
  /** The OID of the extension by which Apple marks the certificate's role. */
  markerOid?: string;
  notBefore?: Date;
  notAfter?: Date;
};

export type CertificateChain = Record<"root" | "intermediate" | "leaf", Credential>;

export type ChainOverrides = Partial<Record<keyof CertificateChain, Partial<CertificateOptions>>>;

/** Without an `issuer`, the certificate is self-signed. */
async function issueCertificate(
  options: CertificateOptions,
  issuer?: Credential,
): Promise<Credential> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const extensions: Extension[] = [
    new BasicConstraintsExtension(options.isAuthority, undefined, true),
  ];
  if (options.markerOid) extensions.push(new Extension(options.markerOid, false, ASN1_NULL));
  const certificate = await X509CertificateGenerator.create({
    subject: options.subject,
    issuer: issuer?.certificate.subject ?? options.subject,
    notBefore: options.notBefore ?? new Date("2020-01-01T00:00:00Z"),
    notAfter: options.notAfter ?? new Date("2049-01-01T00:00:00Z"),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain with the structure of the one that signs App Store transactions. */
export async function generateCertificateChain(
  overrides: ChainOverrides = {},
): Promise<CertificateChain> {
  const root = await issueCertificate({
    subject: "CN=Dev Store Root",
    isAuthority: true,
    ...overrides.root,
  });
  const intermediate = await issueCertificate(
    {
      subject: "CN=Dev Store Intermediate",
      isAuthority: true,
      markerOid: "1.2.840.113635.100.6.2.1",
      ...overrides.intermediate,
    },
    root,
  );
  const leaf = await issueCertificate(
    {
      subject: "CN=Dev Store Signing",
      isAuthority: false,
      markerOid: "1.2.840.113635.100.6.11.1",
      ...overrides.leaf,
    },
    intermediate,
  );
  return { root, intermediate, leaf };
}
