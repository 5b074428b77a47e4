import express, { type Request, type RequestHandler, type Response, Router } from 'express';
import { promisify } from 'node:util';
import { contract, type EndpointName } from '../../domain/contract';
import { type Access, type Endpoint, REPEAT_HEADER, sendsJson } from '../../domain/contract/endpoint';
import { fieldMessages } from '../../domain/contract/failure';
import { LIMITS } from '../../domain/limits';
import { isProfileComplete } from '../../domain/rules/profile';
import { hasCoachTools, isStaff } from '../../domain/rules/roles';
import type { Caller, Services } from '../actions/context';
import { expiryWatch } from '../actions/expiry';
import { badFields, brokenRule, Refusal } from '../actions/refusal';
import { identify } from '../actions/signIns';
import { WriteFailure } from '../models/writer';
import type { Call } from './handlers';
import { handlers } from './index';
import { type Answer, repeatGuard } from './repeats';

const readJson = promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }));

async function admit(services: Services, access: Access, request: Request): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await identify(services, token));
  if (!caller) throw new Refusal(401, { code: 'not_signed_in', message: 'Sign in to go on.' });
  if (access === 'staff' && !isStaff(caller)) {
    throw new Refusal(403, { code: 'staff_only', message: 'Only staff can do that.' });
  }
  if ((access === 'complete' || access === 'coach') && !isProfileComplete(caller)) {
    throw brokenRule('profile_incomplete', 'Finish your profile first.');
  }
  if (access === 'coach' && !hasCoachTools(caller)) {
    throw new Refusal(403, {
      code: 'coach_only',
      message: 'Only coaches can do that. Ask for the role in Account.',
    });
  }
  return caller;
}

async function readInput(endpoint: Endpoint, request: Request, response: Response): Promise<unknown> {
  const hasBody = sendsJson(endpoint);
  if (hasBody) await readJson(request, response);
  if (Array.isArray(request.body))
    throw new Refusal(400, { code: 'unreadable', message: 'Send a JSON object.' });
  const { data, error } = endpoint.input.safeParse({
    ...(hasBody ? request.body : request.query),
    ...request.params,
  });
  if (error) throw badFields(fieldMessages(error));
  return data;
}

function answer(response: Response, body: Answer): void {
  if (response.headersSent) return;
  if (body === undefined) return void response.writeHead(204).end();
  response
    .writeHead(200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': Buffer.byteLength(body),
      'Cache-Control': 'no-store',
    })
    .end(body);
}

function resourceOf(path: string): string {
  return path.split('/', 2)[1]?.toLowerCase() ?? '';
}

/** Every route comes from the contract, so none exists without its access check and validation. */
export function contractRouter(services: Services): RequestHandler {
  const expireOverdue = expiryWatch(services);
  const once = repeatGuard();

  function serve(name: EndpointName): RequestHandler {
    const endpoint: Endpoint = contract[name];
    const handle = handlers[name] as (call: Call, input: unknown) => Promise<unknown>;
    return async (request, response) => {
      response.locals.endpoint = name;
      const caller =
        endpoint.access === 'public' ? undefined : await admit(services, endpoint.access, request);
      const input = await readInput(endpoint, request, response);
      try {
        if (caller) await expireOverdue();
      } catch (error) {
        // A full disk must not keep a family from their pass or the schedule.
        if (endpoint.method !== 'GET' || !(error instanceof WriteFailure)) throw error;
      }
      const work = async (): Promise<Answer> => {
        const output = await handle({ services, caller: caller as Caller, request, response }, input);
        return Buffer.isBuffer(output) ? output : JSON.stringify(output);
      };
      const key = caller && endpoint.method === 'POST' && !endpoint.upload && request.get(REPEAT_HEADER);
      answer(response, await (key ? once([caller.id, name, key, input], work) : work()));
    };
  }

  // One router for each first path segment, so a request is matched only against its own resource's routes.
  const routers = new Map<string, Router>();
  for (const name of Object.keys(contract) as EndpointName[]) {
    const { method, path } = contract[name];
    const router = routers.get(resourceOf(path)) ?? Router();
    routers.set(resourceOf(path), router);
    router[method.toLowerCase() as Lowercase<Endpoint['method']>](path, serve(name));
  }
  return (request, response, next) => {
    const router = routers.get(resourceOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
