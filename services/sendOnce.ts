import type { EndpointName, Output, Sent } from '@/domain/contract';
import { REPEAT_HEADER } from '@/domain/contract/endpoint';
import { api, fetchWithin, TIMEOUT_MS } from './api';

/** Only the latest: after another change, the same one is meant anew. */
let unconfirmed: { change: string; key: string } | null = null;

/** `api` for a change. Trying it again after a lost answer carries the same key, so it is saved once. */
export async function sendOnce<Name extends EndpointName>(
  name: Name,
  input: Sent<Name>,
): Promise<Output<Name>> {
  const change = JSON.stringify([name, input]);
  // The key is no secret, and a browser has no randomUUID over plain HTTP.
  if (unconfirmed?.change !== change) unconfirmed = { change, key: `${Date.now()}-${Math.random()}` };
  const attempt = unconfirmed;
  const saved = await api(name, input, (url, init) =>
    fetchWithin(TIMEOUT_MS)(url, { ...init, headers: { ...init.headers, [REPEAT_HEADER]: attempt.key } }),
  );
  if (unconfirmed === attempt) unconfirmed = null;
  return saved;
}
