import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { createAccount, ensureCode, redeemCode, sendCode, setPassword, signIn } from '../../services/cloud/account';
import { toast } from '../../stores/prompts';
import type { CodePurpose, SignInStep } from '../../types/account';
import { valueOf } from '../../utils/parsed';
import { BLANK_SIGN_IN, cleanEmail, parseCode, signInSchema, type SignInValues } from '../../utils/signInForm';
import { useRequest, type Request } from './useRequest';

/** Resolves to the next step, if there is one. */
type Action = (values: SignInValues) => Promise<SignInStep | void>;

const redeem = (purpose: CodePurpose, { email, code }: SignInValues): Promise<void> =>
  redeemCode(purpose, email, valueOf(parseCode(code)));

const ACTIONS: Record<SignInStep, Action> = {
  signIn,
  create: ({ email, newPassword }) => createAccount({ email, password: newPassword }),
  askForCode: ({ email }) => ensureCode('signInCode', email),
  askForReset: ({ email }) => ensureCode('resetCode', email),
  signInCode: values => redeem('signInCode', values),
  confirmCode: values => redeem('confirmCode', values),
  // A step of its own, because a code works once and a new password can be refused.
  resetCode: values => redeem('resetCode', values).then(() => 'newPassword'),
  newPassword: ({ newPassword }) => setPassword(newPassword),
};

export interface SignIn extends Pick<Request<'submit' | 'resend'>, 'busy' | 'failure'> {
  formik: FormikContextType<SignInValues>;
  step: SignInStep;
  email: string;
  goTo: (step: SignInStep) => void;
  /** For a step that asks for a code. */
  resend: () => void;
}

export function useSignIn(onSignedIn: () => void): SignIn {
  const [step, setStep] = useState<SignInStep>('signIn');
  const { busy, failure, run, clear } = useRequest<'submit' | 'resend'>();
  const formik = useFormik({
    initialValues: BLANK_SIGN_IN,
    validationSchema: signInSchema(step),
    onSubmit: (values): Promise<void> =>
      run(
        'submit',
        () => ACTIONS[step]({ ...values, email: cleanEmail(values.email) }),
        next => (next ? goTo(next) : onSignedIn()),
      ),
  });
  const email = cleanEmail(formik.values.email);

  function goTo(next: SignInStep): void {
    clear();
    formik.resetForm({ values: { ...BLANK_SIGN_IN, email } });
    setStep(next);
  }

  const resend = (): Promise<void> =>
    run(
      'resend',
      () => sendCode(step as CodePurpose, email),
      () => toast('A new code is on its way'),
    );

  return { formik, step, email, busy, failure, goTo, resend };
}
