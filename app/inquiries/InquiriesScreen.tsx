import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { InquiryCard } from '@/components/InquiryCard';
import { MessageField } from '@/components/MessageField';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { useInquiries, useStartInquiry } from '@/hooks/inquiries';
import { useForm } from '@/hooks/useForm';

export function InquiriesScreen({ navigation, route }: ScreenProps<'Inquiries'>): ReactElement {
  const form = useForm(
    useStartInquiry(),
    { subject: route.params?.subject ?? '', text: '' },
    {
      onSaved: ({ id }) => {
        form.reset();
        form.set('subject', '');
        navigation.navigate('Inquiry', { inquiryId: id });
      },
    },
  );

  return (
    <PagedList
      title="Contact us"
      line="Staff reply here, and you get a notification."
      ghost="Ask"
      query={useInquiries('mine')}
      keyOf={({ id }) => id}
      renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
      empty={{ title: 'No messages yet', line: 'What you send us appears here.' }}
    >
      <Stack gap="md">
        <Field label="Subject" {...form.field('subject')} />
        <MessageField label="Message" {...form.field('text')} />
        <Notice kind="error" message={form.message} />
        <Button label="Send" busyLabel="Sending" busy={form.busy} onPress={form.submit} />
        <SectionTitle title="Your messages" />
        <DiscardGuard unsaved={form.values.text !== ''} />
      </Stack>
    </PagedList>
  );
}
