import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importSPKI } from 'jose';
import { Refused, requireSecret, type Purchase, type Secrets } from './purchase.ts';

// Apple's root also vouches for certificates whose keys developers hold. These extensions mark the store's own.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

interface Transaction {
  originalTransactionId: string;
  bundleId: string;
  productId: string;
  environment: string;
  signedDate: number;
  revocationDate?: number;
}

/** Verifies a StoreKit 2 signed transaction. The root that it carries is ignored in favour of the configured one. */
export async function readAppStoreReceipt(jws: string, secrets: Secrets): Promise<Purchase> {
  const root = new X509Certificate(requireSecret(secrets, 'APP_STORE_ROOT_CERTIFICATE'));
  const [signer, intermediate] = (decodeProtectedHeader(jws).x5c ?? []).map(der => new X509Certificate(der));
  if (!signer || !intermediate) throw new Error('No certificate chain');

  const key = await importSPKI(signer.publicKey.toString('pem'), 'ES256');
  const { payload } = await compactVerify(jws, key, { algorithms: ['ES256'] });
  const transaction: Transaction = JSON.parse(new TextDecoder().decode(payload));
  const signedAt = new Date(transaction.signedDate);

  const trusted =
    signer.getExtension(RECEIPT_SIGNER_OID) &&
    intermediate.getExtension(INTERMEDIATE_OID) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    // A purchase outlives the certificates that signed it.
    [signer, intermediate, root].every(({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter) &&
    (await signer.verify({ publicKey: intermediate, signatureOnly: true })) &&
    (await intermediate.verify({ publicKey: root, signatureOnly: true }));
  if (!trusted) throw new Error('Untrusted certificate chain');

  // Sandbox purchases are free, and signed under the same root.
  const environments = (secrets('APP_STORE_ENVIRONMENTS') || 'Production').split(',').map(name => name.trim());
  if (!environments.includes(transaction.environment)) throw new Refused(422, 'Test purchases are not accepted.');

  return {
    id: transaction.originalTransactionId,
    appId: transaction.bundleId,
    productId: transaction.productId,
    revoked: Boolean(transaction.revocationDate),
    signedAt,
  };
}
