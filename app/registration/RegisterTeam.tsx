import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { DivisionChips } from '@/app/teams/DivisionChips';
import { deadlineLabel, feeLabel } from '@/app/tournaments/labels';
import { FailureNotice } from '@/components/FailureNotice';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PaymentChoice } from '@/components/PaymentChoice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Registration } from '@/domain/contract/registrations';
import type { Team } from '@/domain/contract/teams';
import type { Tournament } from '@/domain/contract/tournaments';
import { describeBlockers, isPastDeadline } from '@/domain/rules/registration';
import type { RosterCheck } from '@/domain/rules/rosterCheck';
import { countOf } from '@/domain/rules/text';
import { useEntryPlan } from '@/hooks/entryPlan';
import { usePay } from '@/hooks/payments';
import { useRegister } from '@/hooks/registrations';
import { useToday } from '@/hooks/useToday';
import type { WayToPay } from '@/services/pay';
import { EntryChecks } from './EntryChecks';

interface Props {
  team: Team;
  tournament: Tournament;
  linkedDivisionId?: string;
  teamChoice: ReactNode;
  onEntered: (registrationId: string) => void;
}

/** Why Register is off, since the rows that say so may be out of sight. */
function stillToDo({ unfit, unsigned, ownerUnsigned }: RosterCheck): string | null {
  if (unfit.length > 0) return `First fix or leave off ${countOf(unfit.length, 'player')}.`;
  if (ownerUnsigned) return 'First sign your own waiver, in step 2.';
  return unsigned.length > 0 ? `Waiting for ${countOf(unsigned.length, 'signature')}, in step 2.` : null;
}

export function RegisterTeam({
  team,
  tournament,
  linkedDivisionId,
  teamChoice,
  onEntered,
}: Props): ReactElement {
  const closed = isPastDeadline(tournament, useToday());
  const plan = useEntryPlan(team, tournament, linkedDivisionId);
  const { division, check } = plan;
  const [way, setWay] = useState<WayToPay>('desk');
  const register = useRegister();
  const paying = usePay();
  const sending = useRef(false);
  const busy = register.isPending || paying.isPending;
  const error = register.error ?? paying.error;
  const existingId = plan.roster.data?.registrationId;
  // An entry that this screen has begun is carried on to its payment.
  const enteredBefore = register.variables?.divisionId === division?.id ? null : existingId;

  const payFor = ({ id, status }: Registration): void => {
    if (status === 'registered') return onEntered(id);
    paying.mutate(
      { itemType: 'registration', itemId: id, way },
      { onSuccess: () => onEntered(id), onError: () => (sending.current = false) },
    );
  };
  const submit = (): void => {
    if (!division || !check || sending.current) return;
    sending.current = true;
    paying.reset();
    register.mutate(
      { teamId: team.id, divisionId: division.id, playerIds: check.entering.map(({ id }) => id) },
      { onSuccess: payFor, onError: () => (sending.current = false) },
    );
  };

  const toDo = division && check && !closed && !existingId ? stillToDo(check) : null;
  const footer = enteredBefore ? (
    <Button label="View entry" variant="black" onPress={() => onEntered(enteredBefore)} />
  ) : (
    <>
      <FailureNotice error={error} />
      <Button
        label="Register"
        busyLabel={paying.isPending ? 'Paying' : 'Registering'}
        busy={busy}
        disabled={!division || !(check?.clear || existingId)}
        onPress={submit}
      />
      {toDo && (
        <Text variant="small" tone="quiet" align="center">
          {toDo}
        </Text>
      )}
    </>
  );

  return (
    <Page
      title={`Register ${team.name}`}
      line={`${closed ? 'Closed' : 'Closes'} ${deadlineLabel(tournament)}`}
      ghost="Enter"
      gap="sm"
      footer={footer}
    >
      {closed && <Notice kind="error" message={describeBlockers([{ code: 'deadline_passed' }])} />}
      {teamChoice}
      <DivisionChips showLabel tournament={tournament} plan={plan} disabled={busy} />
      {enteredBefore && <Notice kind="info" message={`${team.name} is already entered in this division.`} />}
      {division && !enteredBefore && (
        <Loaded query={plan.roster}>
          {() => (
            <>
              {check && <EntryChecks plan={plan} check={check} />}
              <SectionTitle
                title="3 · Payment"
                trailing={
                  <Text variant="heading" level={false} tone="accent">
                    {feeLabel(tournament.feeCents)}
                  </Text>
                }
              />
              {tournament.feeCents > 0 && <PaymentChoice value={way} onChange={setWay} disabled={busy} />}
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}
