import { z } from 'zod';
import { type Endpoints, NoInput, Nothing } from './endpoint';
import { shortText } from './fields';
import { PaymentMethod } from './payments';

export const FacilityInfo = z.object({
  name: z.string().nullable(),
  /** The first is the default. */
  paymentMethods: z.array(PaymentMethod),
});
export type FacilityInfo = z.infer<typeof FacilityInfo>;

export const facilityEndpoints = {
  ping: {
    method: 'GET',
    path: '/ping',
    access: 'public',
    summary: 'Check that the server is in reach',
    input: NoInput,
    output: Nothing,
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This document',
    input: NoInput,
    output: z.unknown(),
  },
  getFacility: {
    method: 'GET',
    path: '/facility',
    access: 'public',
    summary: 'The facility’s name and ways to pay',
    input: NoInput,
    output: FacilityInfo,
  },
  updateFacility: {
    method: 'PATCH',
    path: '/facility',
    access: 'staff',
    summary: 'Name the facility',
    input: z.object({ name: shortText('Enter the facility’s name.') }),
    output: FacilityInfo,
  },
} satisfies Endpoints;
