import type { courtRequestEndpoints } from '../../domain/contract/courtRequests';
import {
  answerCourtRequest,
  getCourtRequest,
  listCourtRequests,
  requestCourt,
  withdrawCourtRequest,
} from '../actions/courtRequests';
import { type Handlers, reads, writes } from './handlers';

export const courtRequestRoutes: Handlers<typeof courtRequestEndpoints> = {
  requestCourt: writes(requestCourt),
  listCourtRequests: reads(listCourtRequests),
  getCourtRequest: reads(getCourtRequest),
  withdrawCourtRequest: writes(withdrawCourtRequest),
  answerCourtRequest: writes(answerCourtRequest),
};
