import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { savedKeys } from './keys';
import { signReceipt, type Sale } from './receipts';

/**
 * Signs the fake's receipts for as long as this process runs, so that no bundle holds a private key.
 * Resolves to the setting that a development build needs, or to none before `npm run store:keys`.
 */
export async function serveStore(): Promise<{ EXPO_PUBLIC_FAKE_STORE_URL?: string }> {
  const keys = savedKeys();
  if (!keys) return {};
  const port = Number(process.env.FAKE_STORE_PORT ?? 8090);
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    json(request)
      .then(sale => response.end(JSON.stringify(signReceipt(keys, sale as Sale))))
      .catch(() => response.writeHead(400).end());
  });
  await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  return { EXPO_PUBLIC_FAKE_STORE_URL: `http://127.0.0.1:${port}` };
}
