import type { inquiryEndpoints } from '../../domain/contract/inquiries';
import {
  addInquiryMessage,
  closeInquiry,
  getInquiry,
  listInquiries,
  startInquiry,
} from '../actions/inquiries';
import { type Handlers, reads, writes } from './handlers';

export const inquiryRoutes: Handlers<typeof inquiryEndpoints> = {
  startInquiry: writes(startInquiry),
  listInquiries: reads(listInquiries),
  getInquiry: reads(getInquiry),
  addInquiryMessage: writes(addInquiryMessage),
  closeInquiry: writes(closeInquiry),
};
