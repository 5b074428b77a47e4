import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Inquiry } from '@/domain/contract/inquiries';
import { type InquiryState, queueLabel } from '@/domain/rules/inquiryQueue';
import { useMe } from '@/hooks/account';
import { useNow } from '@/hooks/useNow';
import { Card } from './ui/Card';
import { Status, type StatusProps } from './ui/Status';
import { Text } from './ui/Text';

const FOR_SENDER: Record<InquiryState, StatusProps> = {
  open: { kind: 'waiting', label: 'Waiting for a reply' },
  answered: { kind: 'good', label: 'Answered' },
  quiet: { kind: 'good', label: 'Answered' },
  closed: { kind: 'plain', label: 'Closed' },
};

function QueueStatus({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const label = queueLabel(inquiry, useNow());
  if (inquiry.state === 'quiet') return <Status kind="waiting" icon="moon" label={label} />;
  return <Status kind={FOR_SENDER[inquiry.state].kind} label={label} />;
}

export function InquiryStatus({ inquiry, forStaff }: { inquiry: Inquiry; forStaff: boolean }): ReactElement {
  return forStaff ? <QueueStatus inquiry={inquiry} /> : <Status {...FOR_SENDER[inquiry.state]} />;
}

export function InquiryCard({
  inquiry,
  forStaff = false,
}: {
  inquiry: Inquiry;
  forStaff?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { data: me } = useMe();
  const last = inquiry.messages.at(-1);
  return (
    <Card onPress={() => navigation.navigate('Inquiry', { inquiryId: inquiry.id })}>
      <Text variant="strong">{inquiry.subject}</Text>
      {forStaff && <Text variant="small">From {inquiry.fromName}</Text>}
      {last && (
        <Text variant="small" tone="quiet" numberOfLines={2}>
          {last.authorId === me?.id ? `You: ${last.text}` : last.text}
        </Text>
      )}
      <InquiryStatus inquiry={inquiry} forStaff={forStaff} />
    </Card>
  );
}
