import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MessageField } from '@/components/MessageField';
import { Page } from '@/components/Page';
import { missingSpanParts, pickedSpan, SpanFields } from '@/components/SpanFields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { useRequestCourt } from '@/hooks/courtRequests';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

const SPAN = ['startAt', 'endAt'] as const;

export function RequestCourtScreen({ navigation }: ScreenProps<'RequestCourt'>): ReactElement {
  const form = useForm(
    useRequestCourt(),
    { date: useToday(), startAt: '', endAt: '', court: '', message: '' },
    {
      toInput: (values) => {
        const { start, end } = pickedSpan(values, SPAN);
        return { startAt: start, endAt: end, court: values.court, message: values.message };
      },
      check: (values) => missingSpanParts(values, SPAN),
      onSaved: () => navigation.popTo('CourtRequests'),
    },
  );

  return (
    <Page
      title="Request a court"
      line="Today works too, from 30 minutes ahead."
      ghost="Court"
      footer={
        <Stack>
          <Notice kind="error" message={form.message} />
          <Button label="Send request" busyLabel="Sending request" busy={form.busy} onPress={form.submit} />
        </Stack>
      }
    >
      <SpanFields form={form} names={SPAN} />
      <Field label="Court preference" hint="Leave it empty for any court." {...form.field('court')} />
      <MessageField label="Message" {...form.field('message')} />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}
