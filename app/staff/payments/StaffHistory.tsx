import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { StaffAction } from '@/domain/contract/payments';
import { formatInstant } from '@/domain/rules/facilityTime';

export function StaffHistory({ history }: { history: readonly StaffAction[] }): ReactElement {
  return (
    <>
      {history.map(({ action, staffName, reason, at }) => (
        <Text key={`${action} ${at}`} variant="small" tone="quiet">
          {`${staffName} ${action} it, ${formatInstant(at)}${reason ? `: ${reason}` : ''}`}
        </Text>
      ))}
    </>
  );
}
