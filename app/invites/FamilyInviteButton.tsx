import { type ReactElement, useState } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Named } from '@/domain/contract/fields';
import { useFamilyInvite } from '@/hooks/family';
import { SHARE_LABEL, shareLink } from '@/services/share';

/** The link is made only inside the sheet, since a new one ends the last. */
export function FamilyInviteButton({ label, player }: { label: string; player: Named }): ReactElement {
  const [open, setOpen] = useState(false);
  const [shared, setShared] = useState<string | null>(null);
  const invite = useFamilyInvite();
  const url = invite.data?.url;
  const close = (): void => {
    setOpen(false);
    setShared(null);
    invite.reset();
  };
  return (
    <>
      <TextButton label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={close} title={label}>
        <Text>
          The link works once, for 14 days, and replaces any earlier one. Whoever opens it needs {player.name}
          ’s date of birth.
        </Text>
        <FailureNotice error={invite.error} />
        {url ? (
          <>
            <Card variant="grey">
              <Text variant="small" selectable>
                {url}
              </Text>
            </Card>
            <Notice kind="good" message={shared} />
            <Button
              label={SHARE_LABEL}
              onPress={() => void shareLink(url, `Join ${player.name} on Tipoff:`).then(setShared)}
            />
          </>
        ) : (
          <Button
            label="Make a link"
            busyLabel="Making a link"
            busy={invite.isPending}
            onPress={() => invite.mutate({ id: player.id })}
          />
        )}
      </Sheet>
    </>
  );
}
