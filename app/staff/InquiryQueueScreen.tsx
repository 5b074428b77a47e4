import { type ReactElement, useState } from 'react';
import { InquiryCard } from '@/components/InquiryCard';
import { PagedList } from '@/components/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { useInquiries } from '@/hooks/inquiries';

const VIEWS = [
  { value: 'queue', label: 'Queue' },
  { value: 'closed', label: 'Closed' },
] as const;

const EMPTY = {
  queue: { title: 'The queue is empty', line: 'What members send from Contact us appears here.' },
  closed: { title: 'Nothing closed yet', line: 'Close an inquiry when it needs nothing more.' },
};

export default function InquiryQueueScreen(): ReactElement {
  const [show, setShow] = useState<keyof typeof EMPTY>('queue');
  return (
    <PagedList
      title="Inquiry queue"
      line="Unanswered first, longest wait on top."
      ghost="Queue"
      query={useInquiries(show)}
      keyOf={({ id }) => id}
      renderItem={(inquiry) => <InquiryCard inquiry={inquiry} forStaff />}
      empty={{ icon: 'chatbubbles-outline', ...EMPTY[show] }}
    >
      <ChipRow label="Show" options={VIEWS} value={show} onChange={setShow} />
    </PagedList>
  );
}
