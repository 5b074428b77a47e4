import { contract, type EndpointName, type Output, type Sent } from '@/domain/contract';
import { type Endpoint, requestFor } from '@/domain/contract/endpoint';
import { Failure } from '@/domain/contract/failure';
import { setOnline } from '@/stores/connection';
import { currentToken, endSignIn, setStaffRefused } from '@/stores/signIn';
import { ApiError, OFFLINE, SIGNED_OUT, TIMED_OUT, UNREADABLE } from './ApiError';
import { serverUrl } from './serverUrl';

export const TIMEOUT_MS = 15_000;

/** Carries one request to the server and brings back its answer, or fails with an `ApiError`. */
export type Exchange = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string },
) => Promise<{ status: number; text: string }>;

export const fetchWithin =
  (timeoutMs: number): Exchange =>
  async (url, init) => {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeoutMs);
    try {
      const response = await fetch(url, { ...init, signal: limit.signal });
      return { status: response.status, text: await response.text() };
    } catch {
      if (limit.signal.aborted) throw new ApiError(0, TIMED_OUT);
      setOnline(false);
      throw new ApiError(0, OFFLINE);
    } finally {
      clearTimeout(timer);
    }
  };

// A proxy or a Wi-Fi sign-in page may answer in HTML.
function readJson(text: string, status: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(status, UNREADABLE);
  }
}

/** Calls an endpoint of the contract. It fails only with an `ApiError`. */
export async function api<Name extends EndpointName>(
  name: Name,
  input: Sent<Name>,
  exchange: Exchange = fetchWithin(TIMEOUT_MS),
): Promise<Output<Name>> {
  const endpoint: Endpoint = contract[name];
  const { url, body } = requestFor(endpoint, input as object);
  const token = endpoint.access === 'public' ? null : currentToken();
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';

  const init = { method: endpoint.method, headers, body: JSON.stringify(body) };
  const { status, text } = await exchange(serverUrl(url), init);
  setOnline(true);

  // A late answer for whoever used this phone before must not touch the next member's screens.
  const emptySuccess = status === 204 && currentToken() === null;
  if (token && token !== currentToken() && !emptySuccess) throw new ApiError(0, SIGNED_OUT);
  if (status < 300) return (status === 204 ? undefined : readJson(text, status)) as Output<Name>;
  if (status === 401 && token) endSignIn('expired');
  if (status === 403 && endpoint.access === 'staff') setStaffRefused(true);
  throw new ApiError(status, Failure.safeParse(readJson(text, status)).data ?? UNREADABLE);
}
