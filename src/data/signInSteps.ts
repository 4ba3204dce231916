import type { SignInStep } from '../types/account';

export const MIN_PASSWORD_CHARS = 8;

interface StepWords {
  heading: string;
  intro: string;
  asks: ('email' | 'password' | 'newPassword' | 'code')[];
  button: string;
  /** The other steps on offer, with their labels. */
  links: [SignInStep, string][];
}

const CODE_STEP = { heading: 'Check your e-mail', intro: 'Enter the code that was sent to' };
const OTHER_ADDRESS = 'Use another address';

export const SIGN_IN_STEPS: Record<SignInStep, StepWords> = {
  signIn: {
    heading: 'Sign in to Eyefolk',
    intro: 'An account is only for cloud backup and the upgrade.',
    asks: ['email', 'password'],
    button: 'Sign in',
    links: [
      ['askForCode', 'Sign in with a code'],
      ['askForReset', 'Forgot password?'],
      ['create', 'Create an account'],
    ],
  },
  create: {
    heading: 'Create your account',
    intro: 'It holds your encrypted backup and your upgrade. Nobody can read your records from it.',
    asks: ['email', 'newPassword'],
    button: 'Create account',
    links: [['signIn', 'I have an account']],
  },
  askForCode: {
    heading: 'Sign in by e-mail',
    intro: 'You will get a one-time code. A new address gets a new account.',
    asks: ['email'],
    button: 'Send code',
    links: [['signIn', 'Sign in with a password']],
  },
  askForReset: {
    heading: 'Reset your password',
    intro: 'If the address has an account, it will get a code. Your backup’s passphrase stays as it is.',
    asks: ['email'],
    button: 'Send code',
    links: [['signIn', 'Back to sign in']],
  },
  signInCode: { ...CODE_STEP, asks: ['code'], button: 'Sign in', links: [['askForCode', OTHER_ADDRESS]] },
  confirmCode: { ...CODE_STEP, asks: ['code'], button: 'Confirm', links: [['create', OTHER_ADDRESS]] },
  resetCode: { ...CODE_STEP, asks: ['code'], button: 'Continue', links: [['askForReset', OTHER_ADDRESS]] },
  newPassword: {
    heading: 'Choose a new password',
    intro: 'You are signed in. The old password works until you set a new one.',
    asks: ['newPassword'],
    button: 'Set password',
    links: [],
  },
};
