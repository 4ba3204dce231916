import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPairSync, KeyObject, type webcrypto } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { INTERMEDIATE_OID, RECEIPT_SIGNER_OID } from '../../supabase/functions/verify-entitlement/appStore';
import { FAKE_APP_ID, FAKE_PRODUCT } from './product';

export const KEYS_FILE = 'dev/billing/keys.local.json';

export interface StoreKeys {
  /** The chain is signer, intermediate and root, in base64 DER. */
  appStore: { privateKey: string; chain: [string, string, string] };
  playStore: { privateKey: string; publicKey: string };
}

/** Ways for a test to make a chain that must not be trusted. */
interface ChainOptions {
  signerOid?: string;
  intermediateOid?: string;
  intermediateIsAuthority?: boolean;
  notAfter?: Date;
}

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const pem = (key: KeyObject): string => key.export({ type: 'pkcs8', format: 'pem' }).toString();

async function makeChain(options: ChainOptions): Promise<StoreKeys['appStore']> {
  const {
    signerOid = RECEIPT_SIGNER_OID,
    intermediateOid = INTERMEDIATE_OID,
    intermediateIsAuthority = true,
  } = options;
  const party = async (name: string) => ({
    name: `CN=Eyefolk fake store ${name}`,
    ...(await crypto.subtle.generateKey(ECDSA, true, ['sign', 'verify'])),
  });
  const [root, intermediate, signer] = await Promise.all([party('root'), party('intermediate'), party('signer')]);

  async function certify(subject: typeof root, issuer: typeof root, authority: boolean, oid?: string): Promise<string> {
    const certificate = await X509CertificateGenerator.create({
      subject: subject.name,
      issuer: issuer.name,
      publicKey: subject.publicKey,
      signingKey: issuer.privateKey,
      signingAlgorithm: ECDSA,
      notBefore: new Date('2020-01-01'),
      notAfter: options.notAfter ?? new Date('2049-01-01'),
      extensions: [new BasicConstraintsExtension(authority), ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])],
    });
    return certificate.toString('base64');
  }

  return {
    privateKey: pem(KeyObject.from(signer.privateKey as webcrypto.CryptoKey)),
    chain: await Promise.all([
      certify(signer, intermediate, false, signerOid),
      certify(intermediate, root, intermediateIsAuthority, intermediateOid),
      certify(root, root, true),
    ]),
  };
}

/** Fresh keys of the kinds that the two stores sign with. */
export async function makeKeys(options: ChainOptions = {}): Promise<StoreKeys> {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const spki = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  return { appStore: await makeChain(options), playStore: { privateKey: pem(privateKey), publicKey: spki } };
}

/** This clone's keys, once `npm run store:keys` has made them. */
export const savedKeys = (): StoreKeys | null =>
  existsSync(KEYS_FILE) ? JSON.parse(readFileSync(KEYS_FILE, 'utf8')) : null;

/** The secrets that make verify-entitlement trust these keys. */
export const secretsTrusting = ({ appStore, playStore }: StoreKeys): Record<string, string> => ({
  APP_ID: FAKE_APP_ID,
  UPGRADE_PRODUCT_ID: FAKE_PRODUCT.id,
  APP_STORE_ROOT_CERTIFICATE: appStore.chain[2],
  PLAY_STORE_PUBLIC_KEY: playStore.publicKey,
});
