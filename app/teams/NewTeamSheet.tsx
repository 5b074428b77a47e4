import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { useCreateTeam } from '@/hooks/teams';
import { useForm } from '@/hooks/useForm';

interface Props {
  visible: boolean;
  onClose: () => void;
  onCreated: (teamId: string) => void;
}

export function NewTeamSheet({ visible, onClose, onCreated }: Props): ReactElement {
  const form = useForm(
    useCreateTeam(),
    { name: '' },
    {
      onSaved: ({ id }) => {
        form.reset();
        onClose();
        onCreated(id);
      },
    },
  );
  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title="New team"
      confirmLabel="Create team"
      busyLabel="Creating team"
      busy={form.busy}
      error={form.message}
      onConfirm={form.submit}
    >
      <Field
        label="Team name"
        placeholder="Heat 10U"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </ConfirmSheet>
  );
}
