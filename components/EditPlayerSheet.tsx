import type { ReactElement } from 'react';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useBirthDateReader, useOptionalBirthDate } from '@/hooks/birthDate';
import { useUpdatePlayer } from '@/hooks/family';
import { useForm } from '@/hooks/useForm';
import { PlayerFields } from './PlayerFields';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface Props {
  player: { id: string; name: string | null; dob?: string | null };
  onClose: () => void;
}

export function EditPlayerSheet({ player, onClose }: Props): ReactElement {
  const [required, optional] = [useBirthDateReader(), useOptionalBirthDate()];
  // A date that is set can be changed, but not emptied.
  const read = player.dob ? required : optional;
  const form = useForm(
    useUpdatePlayer(),
    { name: player.name ?? '', dob: boxesFromDay(player.dob ?? null) },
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
      title={player.name ?? 'Edit details'}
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
