import type { ReactElement } from 'react';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Loaded } from '@/components/Loaded';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { TimeField } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import type { Game } from '@/domain/contract/games';
import type { Tournament } from '@/domain/contract/tournaments';
import { isDay } from '@/domain/rules/calendar';
import { facilityClockTime, facilityDay, facilityInstant } from '@/domain/rules/facilityTime';
import { useGameWrite, useRegisteredTeams } from '@/hooks/games';
import { useForm } from '@/hooks/useForm';

interface Props {
  tournament: Tournament;
  divisionId: string;
  game?: Game;
  onSaved: () => void;
}

const SIDES = [
  { name: 'homeTeamId', label: 'Home team' },
  { name: 'awayTeamId', label: 'Away team' },
] as const;

export function GameForm({ tournament, divisionId, game, onSaved }: Props): ReactElement {
  const teams = useRegisteredTeams(divisionId);
  const form = useForm(
    useGameWrite(game ? 'updateGame' : 'createGame'),
    {
      homeTeamId: game?.homeTeamId ?? '',
      awayTeamId: game?.awayTeamId ?? '',
      court: game?.court ?? '',
      // Named as the input is, so that the server's word on the day shows under it.
      startAt: game ? facilityDay(game.startAt) : tournament.startDate,
      time: game ? facilityClockTime(game.startAt) : '',
      timesPosted: game?.timesPosted ?? false,
    },
    {
      toInput: ({ startAt: day, time, ...rest }) => ({
        ...rest,
        ...(game && { id: game.id }),
        divisionId,
        startAt: isDay(day) && time ? facilityInstant(day, time) : 0,
      }),
      check: ({ startAt: day, time }) => ({
        startAt: isDay(day) ? undefined : 'Choose a date.',
        time: time ? undefined : 'Choose a time.',
      }),
      onSaved,
    },
  );
  const { values, errors, set } = form;

  return (
    <>
      <Loaded query={teams}>
        {(registered) =>
          registered.length < 2 ? (
            <Notice
              kind="waiting"
              message="A game needs two registered teams, and this division has fewer."
            />
          ) : (
            SIDES.map(({ name, label }) => (
              <ChipRow
                key={name}
                showLabel
                label={label}
                options={registered.map((team) => ({ value: team.id, label: team.name }))}
                value={values[name]}
                onChange={(id) => set(name, id)}
                error={errors[name]}
              />
            ))
          )
        }
      </Loaded>
      {teams.hasMore && <TextButton label="More teams" busy={teams.loadingMore} onPress={teams.loadMore} />}
      <DateField
        label="Date"
        min={tournament.startDate}
        max={tournament.endDate}
        value={values.startAt}
        onChange={(day) => set('startAt', day)}
        error={errors.startAt}
      />
      <TimeField
        label="Start time"
        hint="Phoenix time"
        value={values.time}
        onChange={(time) => set('time', time)}
        error={errors.time}
      />
      <Field label="Court" placeholder="Court 1" autoCapitalize="words" {...form.field('court')} />
      <Toggle
        label="Times posted"
        hint="Until then members see the day, court and teams, but not the time."
        value={values.timesPosted}
        onChange={(posted) => set('timesPosted', posted)}
      />
      <Notice kind="error" message={form.message} />
      <Button label="Save game" busyLabel="Saving" busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </>
  );
}
