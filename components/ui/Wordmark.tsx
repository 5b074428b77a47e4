import type { ReactElement } from 'react';
import { Text } from './Text';

/** `inverse` is the small white one for the orange header. */
export function Wordmark({ inverse = false }: { inverse?: boolean }): ReactElement {
  if (inverse)
    return (
      <Text fixedSize variant="heading" level={false} tone="inverse">
        Tipoff
      </Text>
    );
  return (
    <Text fixedSize variant="wordmark">
      Tip
      <Text fixedSize variant="wordmark" tone="bright">
        off
      </Text>
    </Text>
  );
}
