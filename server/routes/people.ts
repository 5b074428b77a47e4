import type { peopleEndpoints } from '../../domain/contract/people';
import {
  answerCoachRequest,
  findPeople,
  getPerson,
  issueResetCode,
  listCoachRequests,
  setRoles,
} from '../actions/people';
import { type Handlers, reads, writes } from './handlers';

export const peopleRoutes: Handlers<typeof peopleEndpoints> = {
  findPeople: reads(findPeople),
  getPerson: reads(getPerson),
  setRoles: writes(setRoles),
  issueResetCode: writes(issueResetCode),
  listCoachRequests: reads(listCoachRequests),
  answerCoachRequest: writes(answerCoachRequest),
};
