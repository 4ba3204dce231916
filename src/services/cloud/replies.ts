import { Refusal } from '../../utils/parsed';
import { Offline } from './limits';

interface Failure {
  message: string;
  status?: number;
  code?: string;
}

const BAD_GATEWAY = 502;

export const ADDRESS_TAKEN = 'This e-mail address already has an account. Sign in instead.';

/** For the refusals whose own words would mislead or puzzle. */
const PLAINER: Record<string, string> = {
  invalid_credentials: 'Wrong e-mail address or password.',
  otp_expired: 'That code is wrong or has expired.',
  user_already_exists: ADDRESS_TAKEN,
};

/** The server's own message, unless nothing answered or only a gateway did. */
export const refusalOf = ({ message, status, code = '' }: Failure): Refusal =>
  !status || status >= BAD_GATEWAY ? new Offline() : new Refusal(PLAINER[code] ?? message);

/** The data of an SDK reply. Auth and Storage put the status on the error, and the database beside it. */
export function dataOf<Reply extends { data: unknown; error: Failure | null; status?: number }>(
  reply: Reply,
): Extract<Reply, { error: null }>['data'] {
  const { data, error, status } = reply;
  if (error) throw refusalOf({ message: error.message, code: error.code, status: error.status ?? status });
  return data;
}
