import type { ReactElement } from 'react';
import { ENTRY_STATES } from '@/app/registration/entryStates';
import { PaymentActions } from '@/app/staff/payments/PaymentActions';
import { StaffHistory } from '@/app/staff/payments/StaffHistory';
import { ConfirmButton } from '@/components/ConfirmButton';
import { PaymentState } from '@/components/PaymentState';
import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Status, type StatusProps } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { StaffEntry } from '@/domain/contract/registrations';
import { formatDay } from '@/domain/rules/calendar';
import { countOf } from '@/domain/rules/text';
import { useCancelEntry } from '@/hooks/registrations';

function statusesOf({ eligible, reason, age, signedBy }: StaffEntry['players'][number]): StatusProps[] {
  return [
    eligible ? { kind: 'good', label: `Age ${age}` } : { kind: 'bad', label: reason ?? 'Not eligible' },
    signedBy ? { kind: 'good', label: `Signed by ${signedBy}` } : { kind: 'waiting', label: 'Waiver needed' },
  ];
}

export function EntryCard({
  entry,
  onOpenPlayer,
}: {
  entry: StaffEntry;
  onOpenPlayer: (id: string) => void;
}): ReactElement {
  const { id, teamName, ownerName, status, cancelReason, players, payment, history } = entry;
  const cancel = useCancelEntry();
  return (
    <Card gap="sm">
      <SectionTitle title={teamName} trailing={<Status {...ENTRY_STATES[status]} />} />
      <Text variant="small" tone="quiet">
        {ownerName} · {countOf(players.length, 'player')}
        {cancelReason ? ` · ${cancelReason}` : ''}
      </Text>
      {players.map((player) => (
        <PersonRow
          key={player.id}
          name={player.name}
          statuses={statusesOf(player)}
          onPress={() => onOpenPlayer(player.id)}
          detail={[
            ...(player.dob ? [`Born ${formatDay(player.dob)}`] : []),
            ...player.earlierDobs.map((dob) => `earlier given as ${formatDay(dob)}`),
          ].join(' · ')}
        />
      ))}
      {payment && <PaymentState payment={payment} />}
      <StaffHistory
        history={[...history, ...(payment?.history ?? [])].sort((first, second) => first.at - second.at)}
      />
      <Row justify="flex-end" gap="lg">
        {status !== 'cancelled' && (
          <ConfirmButton
            label="Cancel entry"
            busyLabel="Cancelling"
            accessibilityLabel={`Cancel entry of ${teamName}`}
            title={`Cancel ${teamName}’s entry?`}
            needsReason
            message={`${ownerName} is told the reason.${payment?.status === 'paid' ? ' A refund becomes due.' : ''}`}
            write={cancel}
            input={(reason) => ({ id, reason })}
          />
        )}
        {payment && <PaymentActions payment={payment} />}
      </Row>
    </Card>
  );
}
