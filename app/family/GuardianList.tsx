import type { ReactElement } from 'react';
import { ConfirmButton } from '@/components/ConfirmButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Named } from '@/domain/contract/fields';
import { useRemoveGuardian } from '@/hooks/family';

interface Props {
  player: Named;
  guardians: readonly Named[];
  removable: boolean;
}

export function GuardianList({ player, guardians, removable }: Props): ReactElement {
  const remove = useRemoveGuardian();
  return (
    <>
      <SectionTitle title="Guardians" />
      {guardians.map(({ id, name }) => (
        <PersonRow
          key={id}
          name={name}
          actions={
            removable && (
              <ConfirmButton
                label="Remove"
                busyLabel="Removing"
                accessibilityLabel={`Remove ${name}`}
                title={`Remove ${name}?`}
                message={`They will no longer see, sign or book for ${player.name}. A waiver that they signed must be signed again, and the pass is replaced.`}
                write={remove}
                input={() => ({ id: player.id, guardianId: id })}
              />
            )
          }
        />
      ))}
      {guardians.length === 0 && <Text tone="quiet">No guardian yet.</Text>}
    </>
  );
}
