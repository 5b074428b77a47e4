import type { ReactElement, ReactNode } from 'react';
import type { CourtRequest } from '@/domain/contract/courtRequests';
import { formatSpan } from '@/domain/rules/timeSpan';
import { DateCard } from './ui/DateCard';
import { Text } from './ui/Text';

interface Props {
  request: CourtRequest;
  /** Under the time: its status, or who asked. */
  lead: ReactNode;
  children: ReactNode;
}

export function CourtRequestCard({ request, lead, children }: Props): ReactElement {
  const { date, court, startAt, endAt, message, reason } = request;
  return (
    <DateCard day={date} title={court ?? 'Any court'} line={formatSpan(startAt, endAt)}>
      {lead}
      {message ? (
        <Text variant="small" selectable>
          {message}
        </Text>
      ) : null}
      {reason ? <Text variant="smallStrong">Staff: {reason}</Text> : null}
      {children}
    </DateCard>
  );
}
