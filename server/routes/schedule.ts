import type { scheduleEndpoints } from '../../domain/contract/schedule';
import { getSchedule } from '../actions/schedule';
import { getUpNext } from '../actions/upNext';
import { type Handlers, reads } from './handlers';

export const scheduleRoutes: Handlers<typeof scheduleEndpoints> = {
  getSchedule: reads(getSchedule),
  getUpNext: reads(getUpNext),
};
