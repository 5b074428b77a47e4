import type { Request, Response } from 'express';
import type { EndpointName, Input, Output } from '../../domain/contract';
import {
  type Caller,
  type Reading,
  reading,
  type Services,
  transact,
  type Transaction,
} from '../actions/context';

export interface Call {
  services: Services;
  /** Checked against the endpoint's `access`. A public endpoint has none. */
  readonly caller: Caller;
  request: Request;
  response: Response;
}

/** A handler gives its output, or a Buffer that holds the output as JSON. */
type Handler<In, Out> = (call: Call, input: In) => Promise<Out | Buffer>;

/** One handler for each endpoint of a contract file. */
export type Handlers<Group> = { [Name in keyof Group & EndpointName]: Handler<Input<Name>, Output<Name>> };

export function reads<In, Out>(
  action: (view: Reading, caller: Caller, input: In) => Promise<Out | Buffer>,
): Handler<In, Out> {
  return ({ services, caller }, input) => action(reading(services), caller, input);
}

export function writes<In, Out>(
  action: (tx: Transaction, caller: Caller, input: In) => Promise<Out>,
): Handler<In, Out> {
  return ({ services, caller }, input) => transact(services, (tx) => action(tx, caller, input));
}

/** Where links to this server start. */
export function publicOrigin({ services, request }: Call): string {
  return services.settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
