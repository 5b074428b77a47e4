import type { scheduleEndpoints } from '../../domain/contract/schedule';
import { reading } from '../actions/context';
import { getSchedule } from '../actions/schedule';
import { getUpNext } from '../actions/upNext';
import { type Handlers, reads } from './handlers';

export const scheduleRoutes: Handlers<typeof scheduleEndpoints> = {
  getSchedule: ({ services, caller }, input) => getSchedule(reading(services), caller, input),
  getUpNext: reads(getUpNext),
};
