import { z } from 'zod';

/** `complete` is a member with a complete profile. `coach` also lets staff in. */
export type Access = 'public' | 'member' | 'complete' | 'coach' | 'staff';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  /** The path's `:names`, with the query (GET, DELETE) or the JSON body (the rest), as one object. */
  input: z.ZodType;
  /** `Nothing` answers 204. */
  output: z.ZodType;
  /** The body is a multipart form with one `file`, and the input travels in the query. */
  upload?: true;
}

export type Endpoints = Record<string, Endpoint>;

/** A signed-in POST that is sent again with the same value here is carried out once. */
export const REPEAT_HEADER = 'Idempotency-Key';

export const NoInput = z.object({});
export const Nothing = z.void();

export function sendsJson({ method, upload }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE' && !upload;
}

export function pathParams({ path }: Endpoint): string[] {
  return path.match(/(?<=:)\w+/g) ?? [];
}

/** Where an input goes in an HTTP request. */
export function requestFor(endpoint: Endpoint, input: object = {}): { url: string; body?: object } {
  const rest: Record<string, unknown> = { ...input };
  let url = endpoint.path;
  for (const name of pathParams(endpoint)) {
    url = url.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  if (sendsJson(endpoint)) return { url, body: rest };
  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length > 0 ? `${url}?${query.join('&')}` : url };
}
