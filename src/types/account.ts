export interface AccountUser {
  id: string;
  email: string;
}

/** What the server has verified about an account's purchase. Both are false if it never made one. */
export interface Standing {
  entitled: boolean;
  refunded: boolean;
}

/** Why a code was e-mailed. */
export type CodePurpose = 'signInCode' | 'confirmCode' | 'resetCode';

export type SignInStep = 'signIn' | 'create' | 'askForCode' | 'askForReset' | CodePurpose | 'newPassword';

export interface StoredBackup {
  archiveId: string;
  storedAt: string;
}
