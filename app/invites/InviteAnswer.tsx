import { type ReactElement, useState } from 'react';
import { BirthDateField } from '@/components/BirthDateField';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Output } from '@/domain/contract';
import type { InvitePreview } from '@/domain/contract/invites';
import { isAdult } from '@/domain/rules/age';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { mayBeSamePerson } from '@/domain/rules/invitation';
import { listInWords } from '@/domain/rules/text';
import { useBirthDateReader } from '@/hooks/birthDate';
import { useAcceptInvite } from '@/hooks/invites';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

interface Props {
  code: string;
  invite: InvitePreview;
  family: Output<'getFamily'>;
  onAccepted: (playerId: string) => void;
}

const AS_GUARDIAN = 'guardian';

export function InviteAnswer({ code, invite, family: { me, children }, onAccepted }: Props): ReactElement {
  const { playerName, invitedBy, teamNames, own, claimed } = invite;
  const read = useBirthDateReader();
  const today = useToday();
  const [picked, setPicked] = useState<string | null>(null);

  const canBeGuardian = !own && (!me.dob || isAdult(me.dob, today));
  const choices = [me, ...children].map(({ id, name }) => ({
    value: id,
    label: id === me.id ? 'This is me' : `This is my child already here: ${name}`,
    likely: mayBeSamePerson(name, playerName),
  }));
  const likely = choices.filter((choice) => choice.likely);
  const addLabel = `Add ${playerName} as ${children.length > 0 ? 'another child' : 'my child'}`;
  // A parent who took a child's invitation as their own would join the roster for good.
  const isForAChild = invite.dob !== null && !isAdult(invite.dob, today) && isAdult(me.dob ?? null, today);
  const options = [
    ...likely,
    ...(canBeGuardian ? [{ value: AS_GUARDIAN, label: addLabel }] : []),
    ...choices.filter((choice) => !choice.likely && !(isForAChild && choice.value === me.id)),
  ];
  // Joining two records cannot be undone, so it is never chosen for the member.
  const answer = picked ?? (options[0]?.value === AS_GUARDIAN ? AS_GUARDIAN : null);
  const asGuardian = answer === AS_GUARDIAN;
  const kept = [me, ...children].find(({ id }) => id === answer);

  const form = useForm(
    useAcceptInvite(),
    { dob: boxesFromDay(invite.dob) },
    {
      toInput: ({ dob }) => (kept ? { code, playerId: kept.id } : { code, dob: read(dob).dob }),
      check: ({ dob }) => ({ dob: asGuardian ? read(dob).problem : undefined }),
      onSaved: ({ id }) => onAccepted(id),
    },
  );

  return (
    <Page
      title={playerName}
      ghost="Join"
      line={`Invited by ${invitedBy}${teamNames.length > 0 ? ` to ${listInWords(teamNames)}` : ''}`}
      footer={
        <Button
          label="Confirm"
          busyLabel="Confirming"
          variant="black"
          disabled={answer === null}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Notice
        kind="info"
        message={
          own
            ? 'You made this invitation. Send it to the player or a parent, unless the player is already in your family.'
            : null
        }
      />
      <Text>
        Confirming puts this player in your account, where you can sign the waiver and show the pass.
      </Text>
      <ChipRow showLabel label="Who is this?" options={options} value={answer} onChange={setPicked} />
      {asGuardian && (
        <>
          <BirthDateField
            label="Their date of birth"
            value={form.values.dob}
            onChange={(dob) => form.set('dob', dob)}
            error={form.errors.dob}
            onSubmit={form.submit}
          />
          <Text variant="small" tone="quiet">
            {claimed
              ? 'Type it to show that you know this player. It must match the date that we hold.'
              : 'It decides the age division. The date that you confirm is the one that we keep.'}
          </Text>
        </>
      )}
      {kept && (
        <Notice
          kind="waiting"
          message={`${playerName} and ${kept.name} become one player, teams and all. This cannot be undone, so do not choose it for a twin or a sibling.`}
        />
      )}
      <Notice kind="error" message={form.message ?? (kept && form.errors.dob)} />
    </Page>
  );
}
