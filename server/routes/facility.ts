import type { facilityEndpoints } from '../../domain/contract/facility';
import { perServer } from '../actions/context';
import { getFacility, updateFacility } from '../actions/facility';
import { type Handlers, reads, writes } from './handlers';
import { openApiDocument } from './openApi';

const openApiBytes = perServer(() => Buffer.from(JSON.stringify(openApiDocument())));

export const facilityRoutes: Handlers<typeof facilityEndpoints> = {
  ping: async () => undefined,
  getOpenApi: async ({ services }) => openApiBytes(services),
  getFacility: reads(getFacility),
  updateFacility: writes(updateFacility),
};
