import { type ReactElement, useState } from 'react';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { WaiverVersion } from '@/domain/contract/waivers';
import { LIMITS } from '@/domain/limits';
import { countOf } from '@/domain/rules/text';
import { useForm } from '@/hooks/useForm';
import { useCurrentWaiver, usePublishWaiver } from '@/hooks/waivers';

const HEADER = { title: 'Waiver text', ghost: 'Sign' };

export default function WaiverTextScreen(): ReactElement {
  const waiver = useCurrentWaiver();
  if (waiver.data) return <Editor current={waiver.data.current} />;
  return (
    <Page {...HEADER}>
      <Loaded query={waiver}>{() => null}</Loaded>
    </Page>
  );
}

function Editor({ current }: { current: WaiverVersion | null }): ReactElement {
  const [asking, setAsking] = useState(false);
  const publish = usePublishWaiver();
  const form = useForm(publish, { text: current?.text ?? '' });
  const next = (current?.version ?? 0) + 1;
  const confirm = (): void => {
    setAsking(false);
    form.submit();
  };
  return (
    <Page
      {...HEADER}
      line={current ? `Version ${current.version} is current` : 'Teams cannot register until there is one.'}
      footer={
        <Button
          label={`Publish version ${next}`}
          busyLabel="Publishing"
          busy={form.busy}
          disabled={!form.unsaved}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Notice
        kind="good"
        message={publish.data && !form.unsaved ? `Version ${publish.data.version} is published.` : null}
      />
      <Notice kind="error" message={form.message} />
      <Field
        label="Waiver text"
        multiline
        numberOfLines={14}
        {...form.field('text')}
        hint={`Paste the facility’s own text, up to ${countOf(LIMITS.waiverText, 'character')}.`}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={`Publish version ${next}?`}
        confirmLabel="Publish"
        onConfirm={confirm}
        message="A published version never changes. Everyone must sign it for new entries, and existing entries stand."
      />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}
