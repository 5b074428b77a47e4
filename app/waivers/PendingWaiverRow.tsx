import type { ReactElement } from 'react';
import { FamilyInviteButton } from '@/app/invites/FamilyInviteButton';
import { PersonRow } from '@/components/ui/PersonRow';
import type { PendingWaiver } from '@/domain/contract/waivers';

const WAITING_FOR: Record<PendingWaiver['signer'], string> = {
  me: 'Waiver needed',
  guardian: 'Waiting for a parent',
  guardian_needed: 'A parent must sign',
  themselves: 'Signs with their own login',
};

export function PendingWaiverRow({
  pending: { id, name, signer },
}: {
  pending: PendingWaiver;
}): ReactElement {
  const invite =
    signer === 'guardian_needed' ? 'Invite a parent' : signer === 'themselves' ? 'Send a link' : null;
  return (
    <PersonRow
      name={name}
      statuses={[{ kind: 'waiting', label: WAITING_FOR[signer] }]}
      actions={invite && <FamilyInviteButton label={invite} player={{ id, name }} />}
    />
  );
}
