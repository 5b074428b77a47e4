import { deepStrictEqual } from 'node:assert';
import { Agent, request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { contract, type EndpointName, type Output, type Sent } from '../../domain/contract';
import { requestFor } from '../../domain/contract/endpoint';
import type { Failure } from '../../domain/contract/failure';

// Node's own client, because the phone presets replace fetch.
const agent = new Agent({ keepAlive: false });

/** Any request at all, for input that the contract's types would not allow. */
export function send(url: string, method: string, token?: string, body?: unknown) {
  const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
  return new Promise<{ status: number; body }>((resolve, reject) => {
    httpRequest(url, { method, headers, agent }, (response) => {
      text(response)
        .then((answer) =>
          resolve({ status: response.statusCode!, body: answer ? JSON.parse(answer) : undefined }),
        )
        .catch(reject);
    })
      .on('error', reject)
      .end(payload);
  });
}

export function createClient(serverUrl: string, token?: string) {
  /** Gives the status and body, whatever they are. An answer with a field outside the contract fails the test. */
  async function attempt<Name extends EndpointName>(name: Name, input?: Sent<Name>) {
    const endpoint = contract[name];
    const { url, body } = requestFor(endpoint, input);
    const answer = await send(serverUrl + url, endpoint.method, token, body);
    if (answer.status < 300 && answer.body) {
      deepStrictEqual(JSON.parse(JSON.stringify(endpoint.output.parse(answer.body))), answer.body);
    }
    return answer as { status: number; body: Output<Name> & Failure };
  }

  /** Gives the output, and fails the test on a refusal. */
  async function call<Name extends EndpointName>(name: Name, input?: Sent<Name>): Promise<Output<Name>> {
    const { status, body } = await attempt(name, input);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Gives the refusal with its status, and fails the test on a success. */
  async function refused<Name extends EndpointName>(
    name: Name,
    input?: Sent<Name>,
  ): Promise<Failure & { status: number }> {
    const { status, body } = await attempt(name, input);
    if (status < 300) throw new Error(`${name} was not refused: ${JSON.stringify(body)}`);
    return { ...body, status };
  }

  return { attempt, call, refused };
}

export type Client = ReturnType<typeof createClient>;
