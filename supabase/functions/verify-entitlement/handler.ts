import { createClient } from '@supabase/supabase-js';
import { Refused, requireSecret, type Secrets } from './purchase.ts';
import { verifyReceipt } from './receipt.ts';

// Browsers do not count Authorization under the wildcard.
const headers = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'authorization, *' };
const auth = { persistSession: false, autoRefreshToken: false };

/** Records the caller's receipt, and returns their profile as it then stands. */
async function claim(request: Request, secrets: Secrets): Promise<unknown> {
  if (request.method !== 'POST') throw new Refused(405, 'Send the receipt with POST.');
  const url = requireSecret(secrets, 'SUPABASE_URL');
  const server = createClient(url, requireSecret(secrets, 'SUPABASE_SERVICE_ROLE_KEY'), { auth });

  const token = request.headers.get('Authorization')?.replace(/^Bearer /i, '');
  const user = token && (await server.auth.getUser(token)).data.user;
  if (!user) throw new Refused(401, 'Sign in first.');

  const purchase = await verifyReceipt(await request.text(), secrets);
  const { data: accepted } = await server
    .rpc('record_purchase', {
      claimant: user.id,
      store_name: purchase.store,
      purchase_id: purchase.id,
      is_revoked: purchase.revoked,
      signed: purchase.signedAt,
    })
    .throwOnError();
  if (!accepted) throw new Refused(409, 'This purchase belongs to another Eyefolk account. Sign in to that one.');

  return (await server.from('profiles').select('entitled, refunded').eq('id', user.id).single().throwOnError()).data;
}

export async function answer(request: Request, secrets: Secrets): Promise<Response> {
  if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers });
  try {
    return Response.json(await claim(request, secrets), { headers });
  } catch (error) {
    if (error instanceof Refused) return Response.json({ message: error.message }, { status: error.status, headers });
    console.error(error);
    return Response.json({ message: 'The purchase could not be checked. Try again.' }, { status: 500, headers });
  }
}
