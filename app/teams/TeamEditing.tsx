import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { RosterPlayer, Team } from '@/domain/contract/teams';
import type { EntryPlan } from '@/hooks/entryPlan';
import { useDeleteTeam, useRemoveTeamPlayer, useRenameTeam } from '@/hooks/teams';
import { useForm } from '@/hooks/useForm';
import { playerStatuses } from './playerStatuses';
import { RemovableRow } from './RemovableRow';

export function EditedPlayerRow({ player, plan }: { player: RosterPlayer; plan: EntryPlan }): ReactElement {
  const removal = useRemoveTeamPlayer();
  return (
    <RemovableRow
      name={player.name}
      statuses={playerStatuses(player, plan.division !== undefined)}
      question="Remove from the team? Entries already made keep this player."
      removal={removal}
      onRemove={() => removal.mutate({ id: plan.teamId, playerId: player.id })}
    />
  );
}

export function TeamSettings({ team: { id, name } }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const form = useForm(useRenameTeam(), { id, name }, { onSaved: close });
  const deletion = useDeleteTeam(navigation.goBack);
  return (
    <Row justify="space-around">
      <TextButton icon="pencil" label="Rename team" onPress={() => setSheet('rename')} />
      <TextButton tone="bad" icon="trash-outline" label="Delete team" onPress={() => setSheet('delete')} />
      <ConfirmSheet
        visible={sheet === 'rename'}
        onClose={close}
        title="Rename team"
        confirmLabel="Save"
        busyLabel="Saving"
        busy={form.busy}
        error={form.message}
        onConfirm={form.submit}
      >
        <Field label="Team name" autoFocus onSubmitEditing={form.submit} {...form.field('name')} />
      </ConfirmSheet>
      <ConfirmSheet
        visible={sheet === 'delete'}
        onClose={close}
        title={`Delete ${name}?`}
        message="Its roster goes with it. This cannot be undone."
        confirmLabel="Delete"
        busyLabel="Deleting"
        busy={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate({ id })}
      />
    </Row>
  );
}
