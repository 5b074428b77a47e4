import { type ReactElement, useState } from 'react';
import type { Named } from '@/domain/contract/fields';
import { useCreateInvite } from '@/hooks/invites';
import { SHARE_LABEL, shareLink } from '@/services/share';
import { FailureNotice } from './FailureNotice';
import { Button } from './ui/Button';
import { Card } from './ui/Card';
import { Notice } from './ui/Notice';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

interface Props {
  player: Named;
  /** An earlier link is known to be out. */
  invited?: boolean;
  onClose: () => void;
}

/** Mount it to open it. The link is made only on request, because it replaces the last one. */
export function InviteSheet({ player, invited, onClose }: Props): ReactElement {
  const invite = useCreateInvite();
  const [note, setNote] = useState<string | null>(null);
  const share = ({ url }: { url: string }): void =>
    void shareLink(url, `Confirm ${player.name} and sign the waiver on Tipoff:`).then(setNote, () =>
      setNote(null),
    );

  return (
    <Sheet visible onClose={onClose} title={`Invitation for ${player.name}`}>
      <Text>
        Send the link only to a parent, or to the player. It works once, lasts 14 days and replaces any
        earlier link.
      </Text>
      {invited && invite.isIdle && (
        <Notice kind="waiting" message="A link is already out. It stops working if you make another." />
      )}
      {invite.data && (
        <Card variant="grey">
          <Text selectable variant="small">
            {invite.data.url}
          </Text>
        </Card>
      )}
      <Notice kind="good" message={note} />
      <FailureNotice error={invite.error} />
      <Button
        label={SHARE_LABEL}
        busy={invite.isPending}
        busyLabel="Making the link"
        onPress={() =>
          invite.data ? share(invite.data) : invite.mutate({ id: player.id }, { onSuccess: share })
        }
      />
    </Sheet>
  );
}
