import type { ReactElement } from 'react';
import { ConfirmButton } from '@/components/ConfirmButton';
import { FailureNotice } from '@/components/FailureNotice';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/contract/accounts';
import { formatInstant } from '@/domain/rules/facilityTime';
import { useAnswerCoachRequest, useIssueResetCode, useSetRoles } from '@/hooks/people';

const GRANTED = [
  { role: 'coach', label: 'Coach', power: 'search all players, children included, and request courts' },
  { role: 'staff', label: 'Staff', power: 'see and change every member, entry and payment' },
] as const;

/** Roles and password, for a person who has a login. */
export function LoginTools({ person }: { person: User }): ReactElement {
  const { id, roles, coachRequested } = person;
  const who = person.name ?? 'This member';
  const setRoles = useSetRoles();
  const answer = useAnswerCoachRequest();
  const reset = useIssueResetCode();
  return (
    <>
      <Notice
        kind="waiting"
        message={coachRequested ? `${who} asked to be a coach.` : null}
        action={{
          label: 'Decline',
          busy: answer.isPending,
          onPress: () => answer.mutate({ id, granted: false }),
        }}
      />
      <FailureNotice error={answer.error} />
      <Stack gap="none">
        {GRANTED.map(({ role, label, power }) => {
          const held = roles.includes(role);
          const verb = `${held ? 'Remove' : 'Grant'} ${role}`;
          return (
            <DetailRow
              key={role}
              label={`${label}: ${held ? 'yes' : 'no'}`}
              value={
                <ConfirmButton
                  label={verb}
                  busyLabel="Saving"
                  title={`${verb}?`}
                  message={`${who} will ${held ? 'no longer ' : ''}be able to ${power}.`}
                  write={setRoles}
                  input={() => ({ id, roles: held ? roles.filter((one) => one !== role) : [...roles, role] })}
                />
              }
            />
          );
        })}
        <DetailRow
          label="Password"
          value={
            <ConfirmButton
              label="Issue reset code"
              busyLabel="Issuing"
              title="Issue a reset code?"
              message="The code opens this account. Check who is asking first."
              write={reset}
              input={() => ({ id })}
            />
          }
        />
      </Stack>
      {reset.data && (
        <Card variant="grey">
          <Text variant="leadStrong" selectable>
            {reset.data.code}
          </Text>
          <Text variant="small">
            They enter it under “Locked out?” on Sign in. It works once, until{' '}
            {formatInstant(reset.data.expiresAt)}.
          </Text>
        </Card>
      )}
    </>
  );
}
