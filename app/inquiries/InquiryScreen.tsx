import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FailureNotice } from '@/components/FailureNotice';
import { InquiryStatus } from '@/components/InquiryCard';
import { Loaded } from '@/components/Loaded';
import { MessageField } from '@/components/MessageField';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Inquiry } from '@/domain/contract/inquiries';
import { useIsStaff, useMe } from '@/hooks/account';
import { useAddInquiryMessage, useCloseInquiry, useInquiry } from '@/hooks/inquiries';
import { useForm } from '@/hooks/useForm';
import { MessageBubble } from './MessageBubble';

export function InquiryScreen({ route }: ScreenProps<'Inquiry'>): ReactElement {
  const query = useInquiry(route.params.inquiryId);
  return (
    <Page title="Inquiry" line={query.data && `From ${query.data.fromName}`} ghost="Ask">
      <Loaded query={query}>{(inquiry) => <Thread key={inquiry.id} inquiry={inquiry} />}</Loaded>
    </Page>
  );
}

function Thread({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const { id, subject, fromUserId, messages, state } = inquiry;
  const staff = useIsStaff();
  const answering = useMe().data?.id !== fromUserId && staff;
  const close = useCloseInquiry();
  const form = useForm(
    useAddInquiryMessage(),
    { text: '' },
    { toInput: ({ text }) => ({ id, text }), onSaved: () => form.reset() },
  );

  return (
    <>
      <Stack gap="none">
        <Text variant="leadStrong" level={2}>
          {subject}
        </Text>
        <Row justify="space-between">
          <InquiryStatus inquiry={inquiry} forStaff={answering} />
          {staff && state !== 'closed' && (
            <TextButton label="Close inquiry" busy={close.isPending} onPress={() => close.mutate({ id })} />
          )}
        </Row>
      </Stack>
      <FailureNotice error={close.error} />
      <Stack>
        {messages.map((message, index) => (
          <MessageBubble
            key={index}
            message={message}
            ours={(message.authorId !== fromUserId) === answering}
          />
        ))}
      </Stack>
      <MessageField
        label="Reply"
        hint={state === 'closed' ? 'A reply opens this inquiry again.' : undefined}
        editable={!form.busy}
        {...form.field('text')}
      />
      <Notice kind="error" message={form.message} />
      <Button label="Send reply" busyLabel="Sending reply" busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </>
  );
}
