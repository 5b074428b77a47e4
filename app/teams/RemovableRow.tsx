import { type ReactElement, useState } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import type { StatusProps } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface Props {
  name: string;
  statuses: StatusProps[];
  question: string;
  removal: { isPending: boolean; error: Error | null };
  onRemove: () => void;
}

/** A person whose removal is confirmed in place. */
export function RemovableRow({ name, statuses, question, removal, onRemove }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <PersonRow
      name={name}
      statuses={statuses}
      actions={
        !asking && (
          <TextButton label="Remove" accessibilityLabel={`Remove ${name}`} onPress={() => setAsking(true)} />
        )
      }
    >
      {asking && (
        <>
          <Text variant="small">{question}</Text>
          <Row justify="flex-end" gap="lg">
            <TextButton tone="ink" label="Keep" onPress={() => setAsking(false)} />
            <TextButton tone="bad" label="Yes, remove" busy={removal.isPending} onPress={onRemove} />
          </Row>
          <FailureNotice error={removal.error} />
        </>
      )}
    </PersonRow>
  );
}
