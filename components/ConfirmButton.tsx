import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import type { EndpointName, Sent } from '@/domain/contract';
import type { Write } from '@/hooks/query';
import { useForm } from '@/hooks/useForm';
import { MessageField } from './MessageField';

interface Props<Name extends EndpointName> {
  label: string;
  busyLabel: string;
  /** Says which one, where a page repeats the label. */
  accessibilityLabel?: string;
  title: string;
  message: string;
  write: Write<Name>;
  /** `reason` is empty unless `needsReason`. */
  input: (reason: string) => Sent<Name>;
  needsReason?: boolean;
  onSaved?: () => void;
}

/** A write that asks first, in a sheet that stays open to show a refusal. */
export function ConfirmButton<Name extends EndpointName>({
  label,
  accessibilityLabel,
  write,
  input,
  needsReason,
  onSaved,
  ...sheet
}: Props<Name>): ReactElement {
  const [asking, setAsking] = useState(false);
  const form = useForm(
    write,
    { reason: '' },
    {
      toInput: ({ reason }) => input(reason),
      onSaved: () => {
        setAsking(false);
        form.reset();
        onSaved?.();
      },
    },
  );
  return (
    <>
      <TextButton label={label} accessibilityLabel={accessibilityLabel} onPress={() => setAsking(true)} />
      <ConfirmSheet
        {...sheet}
        visible={asking}
        onClose={() => setAsking(false)}
        confirmLabel={label}
        cancelLabel="Go back"
        busy={form.busy}
        error={form.message}
        onConfirm={form.submit}
      >
        {needsReason && <MessageField label="Reason" {...form.field('reason')} />}
      </ConfirmSheet>
    </>
  );
}
