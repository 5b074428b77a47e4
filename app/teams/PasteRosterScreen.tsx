import { type ReactElement, useMemo } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { LIMITS } from '@/domain/limits';
import { formatDay } from '@/domain/rules/calendar';
import { readPastedRoster } from '@/domain/rules/pastedRoster';
import { countOf } from '@/domain/rules/text';
import { useAddTeamPlayerList } from '@/hooks/teams';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

/** Enough of a line to find it by, since the box has no line numbers. */
const opening = (line = ''): string => Array.from(line.trim().replace(/\s+/g, ' ')).slice(0, 30).join('');

export default function PasteRosterScreen({ navigation, route }: ScreenProps<'PasteRoster'>): ReactElement {
  const today = useToday();
  const adding = useAddTeamPlayerList();
  const form = useForm(
    adding,
    { list: '' },
    {
      toInput: ({ list }) => ({ id: route.params.teamId, players: readPastedRoster(list, today).players }),
      // Lines with a problem are still to be fixed, so the list stays.
      onSaved: (): void => void (problems.length === 0 && navigation.goBack()),
    },
  );
  const { list } = form.values;
  const { players, problems } = useMemo(() => readPastedRoster(list, today), [list, today]);
  const lines = list.split(/\r\n?|\n/);
  const partlyAdded = adding.isSuccess && !form.unsaved && problems.length > 0;

  return (
    <Page
      title="Paste a list"
      line="Only names and dates of birth are sent"
      ghost="List"
      gap="sm"
      footer={
        <>
          <Notice kind="error" message={form.message} />
          <Notice
            kind="good"
            message={
              partlyAdded
                ? `${countOf(players.length, 'player')} added. Fix the other lines to add them too; nobody is added twice.`
                : null
            }
          />
          {partlyAdded ? (
            <Button label="Done" variant="black" onPress={navigation.goBack} />
          ) : (
            <Button
              label={`Add ${players.length > 0 ? countOf(players.length, 'player') : 'players'}`}
              busyLabel="Adding"
              busy={form.busy}
              disabled={players.length === 0}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      <Field
        label="Players"
        hint="Spreadsheet cells, or one player a line: Eli Ruiz, 3/4/2017"
        multiline
        autoFocus
        autoCorrect={false}
        {...form.field('list')}
      />
      {problems.length > 0 && <SectionTitle title={`${countOf(problems.length, 'line')} to fix`} />}
      {problems.slice(0, LIMITS.teamPlayers).map(({ line, message }, index) => (
        <Notice
          key={index}
          kind="waiting"
          title={`Line ${line}: ${opening(lines[line - 1])}`}
          message={message}
        />
      ))}
      {players.length > 0 && <SectionTitle title={`${countOf(players.length, 'player')} found`} />}
      {players.slice(0, LIMITS.teamPlayers).map(({ name, dob }) => (
        <PersonRow
          key={`${name} ${dob}`}
          name={name}
          detail={dob ? `Born ${formatDay(dob)}` : 'No date of birth'}
        />
      ))}
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}
