import type { Standing } from '../../types/account';
import type { Receipt } from '../../types/billing';
import { asUser, refuseAsSignedOut } from './client';
import { dataOf, refusalOf } from './replies';

export const readStanding = (): Promise<Standing> =>
  asUser(async (cloud, userId) => {
    const profile = cloud.from('profiles').select('entitled, refunded').eq('id', userId);
    // No row: the account was deleted on another device.
    return dataOf(await profile.maybeSingle<Standing>().retry(false)) ?? refuseAsSignedOut();
  });

export const submitReceipt = (receipt: Receipt): Promise<Standing> =>
  asUser(async ({ functions }) => {
    const { data, error, response } = await functions.invoke('verify-entitlement', { body: receipt });
    if (!error) return data;
    const body = await response?.json().catch(() => null);
    throw refusalOf({ status: response?.status, message: body?.message ?? error.message });
  });
