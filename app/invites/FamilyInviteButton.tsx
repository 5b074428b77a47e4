import { type ReactElement, useState } from 'react';
import { InviteSheet } from '@/components/InviteSheet';
import { TextButton } from '@/components/ui/TextButton';
import type { Named } from '@/domain/contract/fields';

export function FamilyInviteButton({ label, player }: { label: string; player: Named }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton label={label} onPress={() => setOpen(true)} />
      {open && <InviteSheet player={player} onClose={() => setOpen(false)} />}
    </>
  );
}
