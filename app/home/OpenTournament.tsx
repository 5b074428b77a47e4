import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateCard } from '@/components/ui/DateCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { formatDay } from '@/domain/rules/calendar';
import { isPastDeadline } from '@/domain/rules/registration';
import { useTournaments } from '@/hooks/tournaments';
import { useToday } from '@/hooks/useToday';

/** The soonest tournament that takes entries, and the way into registering for it. */
export function OpenTournament(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const open = useTournaments('upcoming').items.find(
    (one) => one.status !== 'draft' && one.divisions.length > 0 && !isPastDeadline(one, today),
  );
  if (!open) return null;
  return (
    <Stack>
      <SectionTitle title="Open for entries" />
      <DateCard
        day={open.startDate}
        title={open.title}
        line={`Enter by ${formatDay(open.registrationDeadline, 'shortWeekday')}`}
        onPress={() => navigation.navigate('Tournament', { tournamentId: open.id })}
      />
      <Button
        label="Register a team"
        onPress={() => navigation.navigate('Register', { tournamentId: open.id })}
      />
    </Stack>
  );
}
