import type { ReactElement } from 'react';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { FieldError } from '@/components/ui/FieldError';
import type { IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/contract/accounts';
import { ADULT_AGE, isAdult } from '@/domain/rules/age';
import { ADULT_ROLES, REQUESTABLE_ROLES, type RequestableRole } from '@/domain/rules/roles';
import { useToday } from '@/hooks/useToday';

const CARDS: Record<RequestableRole, { label: string; line: string; icon: IconName }> = {
  player: { label: 'Player', line: 'I play', icon: 'basketball-outline' },
  parent: { label: 'Parent', line: 'My child plays', icon: 'people-outline' },
  coach: { label: 'Coach', line: 'I run a team', icon: 'clipboard-outline' },
};

interface Props {
  me: User;
  chosen: RequestableRole[];
  onChange: (chosen: RequestableRole[]) => void;
  error?: string;
}

export function RoleChoices({ me, chosen, onChange, error }: Props): ReactElement {
  const adult = isAdult(me.dob, useToday());

  const whyClosed = (role: RequestableRole): string | null => {
    if (me.roles.includes(role)) return 'You have this role';
    if (role === 'coach' && me.coachRequested) return 'Waiting for staff';
    return !adult && ADULT_ROLES.includes(role) ? `From age ${ADULT_AGE}` : null;
  };

  return (
    <Stack>
      <ChoiceGrid>
        {REQUESTABLE_ROLES.map((role) => {
          const picked = chosen.includes(role);
          const closed = picked ? null : whyClosed(role);
          return (
            <ChoiceCard
              key={role}
              {...CARDS[role]}
              line={closed ?? CARDS[role].line}
              disabled={closed !== null}
              selected={picked || me.roles.includes(role)}
              onPress={() => onChange(picked ? chosen.filter((other) => other !== role) : [...chosen, role])}
            />
          );
        })}
      </ChoiceGrid>
      <FieldError message={error} />
      {(chosen.includes('coach') || me.coachRequested) && (
        <Stack gap="xs" role="status">
          <Status kind="waiting" label="Staff approve coaches." />
          <Text variant="small" tone="quiet">
            You can build and register a team while you wait.
          </Text>
        </Stack>
      )}
    </Stack>
  );
}
