import type { ReactElement } from 'react';
import { PlayerFields } from '@/app/teams/PlayerFields';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useBirthDateReader } from '@/hooks/birthDate';
import { useUpdatePlayer } from '@/hooks/family';
import { useForm } from '@/hooks/useForm';

interface Props {
  player: { id: string; name: string | null; dob?: string | null };
  onClose: () => void;
}

export function EditPlayerSheet({ player, onClose }: Props): ReactElement {
  const read = useBirthDateReader();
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
      title="Edit details"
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
