/** What a store says in a receipt whose signature is good. */
export interface Purchase {
  id: string;
  appId: string;
  productId: string;
  revoked: boolean;
  signedAt: Date;
}

/** Reads one of the function's secrets. */
export type Secrets = (name: string) => string | undefined;

/** An answer other than 200. The app shows its message. */
export class Refused extends Error {
  status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function requireSecret(secrets: Secrets, name: string): string {
  const value = secrets(name)?.trim();
  if (!value) throw new Refused(501, `Purchases are not set up on the server: ${name} is missing.`);
  return value;
}
