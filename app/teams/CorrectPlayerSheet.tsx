import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Player } from '@/domain/contract/players';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useUpdatePlayer } from '@/hooks/family';
import { useForm } from '@/hooks/useForm';
import { PlayerFields, useOptionalBirthDate } from './PlayerFields';

export function CorrectPlayerSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactElement {
  const read = useOptionalBirthDate();
  const form = useForm(
    useUpdatePlayer(),
    { name: player.name, dob: boxesFromDay(player.dob ?? null) },
    {
      toInput: ({ name, dob }) => ({ id: player.id, name, dob: read(dob).dob }),
      check: ({ dob }) => ({ dob: read(dob).problem }),
      onSaved: onClose,
    },
  );
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={player.name}
      confirmLabel="Save"
      busyLabel="Saving"
      busy={form.busy}
      error={form.message}
      onConfirm={form.submit}
    >
      <PlayerFields form={form} />
    </ConfirmSheet>
  );
}
