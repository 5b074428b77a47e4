import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { feeLabel } from '@/app/tournaments/labels';
import { HoldCountdown } from '@/components/HoldCountdown';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PaymentState } from '@/components/PaymentState';
import { PaySheet } from '@/components/PaySheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Registration } from '@/domain/contract/registrations';
import { formatDayRange } from '@/domain/rules/calendar';
import { countOf } from '@/domain/rules/text';
import { useEntry, useWithdrawEntry } from '@/hooks/registrations';
import { EntryRoster } from './EntryRoster';
import { ENTRY_STATES } from './entryStates';

function explanation({ status, cancelReason, payment }: Registration): string | null {
  if (status === 'registered') return null;
  if (status === 'failed') return 'The payment did not go through. Try again to keep your place.';
  if (status === 'pending_payment') {
    if (!payment) return 'Pay to finish registering.';
    return payment.method === 'desk'
      ? 'Pay at the front desk to finish registering.'
      : 'Waiting for the payment to be confirmed.';
  }
  if (cancelReason === 'expired') return 'It expired before it was paid.';
  return cancelReason === 'withdrawn'
    ? 'This entry was withdrawn.'
    : `The facility cancelled it: ${cancelReason}`;
}

function Outcome({ entry }: { entry: Registration }): ReactElement {
  const { kind, icon, label } = ENTRY_STATES[entry.status];
  const flagged = entry.players.filter(({ eligible }) => !eligible).length;
  const words = explanation(entry);
  return (
    <>
      <Stack align="center" gap="xs">
        <Icon name={icon} size="hero" tone={kind === 'plain' ? 'quiet' : kind} />
        <Text variant="title" level={2} align="center" aria-live="polite">
          {label}
        </Text>
        {words && (
          <Text tone="quiet" align="center">
            {words}
          </Text>
        )}
        {entry.status !== 'cancelled' && entry.expiresAt !== null && (
          <HoldCountdown expiresAt={entry.expiresAt} />
        )}
      </Stack>
      <Stack gap="none">
        <DetailRow label="Division" value={entry.division.name} />
        <DetailRow
          label="Dates"
          value={formatDayRange(entry.tournament.startDate, entry.tournament.endDate)}
        />
        <DetailRow
          label="Roster"
          value={`${countOf(entry.players.length, 'player')}, ${flagged > 0 ? `${flagged} flagged` : 'all cleared'}`}
        />
        <DetailRow
          label="Payment"
          value={entry.payment ? <PaymentState payment={entry.payment} /> : feeLabel(entry.feeCents)}
        />
      </Stack>
    </>
  );
}

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>): ReactElement {
  const id = route.params.registrationId;
  const query = useEntry(id);
  const withdrawal = useWithdrawEntry();
  const [sheet, setSheet] = useState<'pay' | 'withdraw' | null>(null);
  const close = (): void => setSheet(null);

  const nextStep = ({
    status,
    payment,
    tournament,
    teamId,
    divisionId,
  }: Registration): ReactElement | null => {
    if (status === 'registered')
      return (
        <Button label="View schedule" onPress={() => navigation.popTo('Tabs', { screen: 'Schedule' })} />
      );
    if (status === 'cancelled')
      return (
        <Button
          label="Register again"
          variant="pale"
          onPress={() => navigation.replace('Register', { tournamentId: tournament.id, teamId, divisionId })}
        />
      );
    if (payment?.status === 'pending') return null;
    return <Button label={payment ? 'Retry payment' : 'Pay'} onPress={() => setSheet('pay')} />;
  };

  return (
    <Page
      title={query.data?.teamName ?? 'Entry'}
      line={query.data?.tournament.title}
      ghost={query.data?.status === 'registered' ? 'In' : 'Entry'}
      right={<TextButton tone="inverse" label="Done" onPress={navigation.popToTop} />}
      footer={query.data && nextStep(query.data)}
    >
      <Loaded query={query}>
        {(entry) => (
          <>
            <Outcome entry={entry} />
            {entry.status !== 'cancelled' && <EntryRoster entry={entry} />}
            {(entry.status === 'pending_payment' || entry.status === 'failed') && (
              <TextButton tone="bad" label="Withdraw entry" onPress={() => setSheet('withdraw')} />
            )}
            {sheet === 'pay' && (
              <PaySheet
                item={{
                  itemType: 'registration',
                  itemId: id,
                  itemLabel: entry.tournament.title,
                  amountCents: entry.feeCents,
                }}
                onClose={close}
              />
            )}
          </>
        )}
      </Loaded>
      <ConfirmSheet
        visible={sheet === 'withdraw'}
        onClose={close}
        title="Withdraw this entry?"
        message="You can register again until the deadline."
        confirmLabel="Withdraw"
        cancelLabel="Keep it"
        busyLabel="Withdrawing"
        busy={withdrawal.isPending}
        error={withdrawal.error?.message}
        onConfirm={() => withdrawal.mutate({ id }, { onSuccess: close })}
      />
    </Page>
  );
}
