import type { ReactElement } from 'react';
import { formatInstant } from '@/domain/rules/facilityTime';
import { UNPAID_HOLD } from '@/domain/rules/registration';
import { useRefreshWhenOverdue } from '@/hooks/payments';
import { useNow } from '@/hooks/useNow';
import { Text } from './ui/Text';

const SECOND = 1000;

function holdWords(expiresAt: number, now: number): string {
  const left = expiresAt - now;
  if (left <= 0) return 'The time to pay has run out.';
  // The margin is for the server's time reaching the phone late, or not yet.
  if (left > UNPAID_HOLD * 1.5) return `Held until ${formatInstant(expiresAt - 1)}`;
  return `Held for ${new Date(left).toISOString().slice(14, 19)}`;
}

/** How long an unpaid entry or booking stands. */
export function HoldCountdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const now = useNow(SECOND);
  useRefreshWhenOverdue(now >= expiresAt);
  return (
    <Text role="timer" variant="strong" tone="waiting">
      {holdWords(expiresAt, now)}
    </Text>
  );
}
