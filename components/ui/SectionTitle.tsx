import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant="label" level={2}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
