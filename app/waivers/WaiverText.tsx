import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function WaiverText({ text }: { text: string }): ReactElement {
  return (
    <Card variant="grey">
      <Text variant="small" selectable>
        {text}
      </Text>
    </Card>
  );
}
