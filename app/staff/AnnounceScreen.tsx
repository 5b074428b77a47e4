import { type ReactElement, useState } from 'react';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MessageField } from '@/components/MessageField';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/domain/rules/text';
import { useAnnounce } from '@/hooks/notifications';
import { useForm } from '@/hooks/useForm';

export default function AnnounceScreen(): ReactElement {
  const [sent, setSent] = useState<string | null>(null);
  const form = useForm(
    useAnnounce(),
    { title: '', body: '' },
    {
      onSaved: ({ recipients }) => {
        setSent(`Sent to ${countOf(recipients, 'member')}.`);
        form.reset();
      },
    },
  );
  const send = (): void => {
    setSent(null);
    form.submit();
  };

  return (
    <Page
      title="Announcements"
      line="Tell everyone who has an account."
      ghost="News"
      footer={
        <>
          <Notice kind="error" message={form.message} />
          <Notice kind="good" message={sent} />
          <Button label="Send to everyone" busyLabel="Sending" busy={form.busy} onPress={send} />
        </>
      }
    >
      <Field label="Title" editable={!form.busy} {...form.field('title')} />
      <MessageField
        label="Message"
        hint="It shows at once in open apps and waits in Notifications for the rest. It cannot be taken back."
        editable={!form.busy}
        {...form.field('body')}
      />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}
