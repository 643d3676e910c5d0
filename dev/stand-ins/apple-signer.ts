import { createPrivateKey, generateKeyPairSync, X509Certificate } from 'node:crypto';
import { type JWTPayload, SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

/** The extensions by which Apple marks its own intermediate and signing certificates. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

/** Signs as the App Store does, under a chain of three certificates made on the spot. */
export interface AppleSigner {
  rootCertificate: Buffer;
  sign(payload: JWTPayload): Promise<string>;
}

export function createKeyPair(): KeyPair {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

type Party = KeyPair & { name: string };

function certify(subject: Party, issuer: Party, mark?: string): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: mark !== LEAF_MARK },
      ...(mark ? [{ extname: mark, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

export function createAppleSigner(): AppleSigner {
  const party = (name: string): Party => ({ name: `Stand-in ${name}`, ...createKeyPair() });
  const [root, intermediate, leaf] = [party('root'), party('intermediate'), party('leaf')];
  const rootCertificate = certify(root, root);
  const x5c = [
    certify(leaf, intermediate, LEAF_MARK),
    certify(intermediate, root, INTERMEDIATE_MARK),
    rootCertificate,
  ].map((der) => der.toString('base64'));
  const key = createPrivateKey(leaf.privateKey);

  return {
    rootCertificate,
    sign: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(key),
  };
}
