import type { announcementEndpoints } from '../../domain/contract/announcements';
import { announce } from '../actions/announcements';
import { type Handlers, writes } from './handlers';

export const announcementRoutes: Handlers<typeof announcementEndpoints> = { announce: writes(announce) };
