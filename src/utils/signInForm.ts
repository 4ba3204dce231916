import { object, string, type Schema } from 'yup';
import { MIN_PASSWORD_CHARS, SIGN_IN_STEPS } from '../data/signInSteps';
import type { SignInStep } from '../types/account';
import { parsedRule, requiredLineRule } from './fieldRules';
import { accept, refuse, type Parsed } from './parsed';

export const BLANK_SIGN_IN = { email: '', password: '', newPassword: '', code: '' };
export type SignInValues = typeof BLANK_SIGN_IN;

export const cleanEmail = (text: string): string => text.trim().toLowerCase();

/** A project may set its codes' length from 6 to 10. */
export function parseCode(text: string): Parsed<string> {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{6,10}$/.test(digits) ? accept(digits) : refuse('The code is a number of 6 to 10 digits');
}

const RULES = object({
  email: requiredLineRule('Enter your e-mail address').matches(/^[^\s@,]+@[^\s@,]+\.[^\s@,.]+$/, {
    message: 'Enter an address such as name@example.com',
    excludeEmptyString: true,
  }),
  password: string().required('Enter your password'),
  newPassword: string()
    .required('Choose a password')
    .min(MIN_PASSWORD_CHARS, `Use at least ${MIN_PASSWORD_CHARS} characters`),
  code: parsedRule(parseCode, 'Enter the code'),
});

export const signInSchema = (step: SignInStep): Schema => RULES.pick(SIGN_IN_STEPS[step].asks);
