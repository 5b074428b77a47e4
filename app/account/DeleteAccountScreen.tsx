import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Named } from '@/domain/contract/fields';
import { listInWords } from '@/domain/rules/text';
import { useDeleteMe, useDeletionPreview } from '@/hooks/account';

export function DeleteAccountScreen(): ReactElement {
  const preview = useDeletionPreview();
  const deletion = useDeleteMe('deleted');
  const [confirming, setConfirming] = useState(false);
  return (
    <Page title="Delete account" line="Here is what will happen." ghost="Bye">
      <Loaded query={preview}>
        {({ obstacles, childrenRemoved, childrenKept, teamsRemoved, staysInFamily }) => (
          <>
            {obstacles.map((obstacle) => (
              <Notice key={obstacle} kind="waiting" title="Not yet" message={obstacle} />
            ))}
            <Card variant="grey">
              <Text variant="label">Removed for good</Text>
              <Text>Your login, phone number, messages and requests.</Text>
              {!staysInFamily && (
                <Text>
                  Your name, date of birth, places on teams and coming bookings. Ask at the front desk for any
                  refund.
                </Text>
              )}
              <NameList lead="Children with no other guardian" of={childrenRemoved} />
              <NameList lead="Your teams" of={teamsRemoved} />
            </Card>
            <Card variant="grey">
              <Text variant="label">Kept by the facility</Text>
              <Text>Signed waivers and payments.</Text>
              {staysInFamily && (
                <Text>Your name, date of birth, teams and bookings, which stay with your guardians.</Text>
              )}
              <NameList lead="Children with another guardian or their own login" of={childrenKept} />
            </Card>
            <Button
              label="Delete my account"
              disabled={obstacles.length > 0}
              onPress={() => setConfirming(true)}
            />
          </>
        )}
      </Loaded>
      <ConfirmSheet
        visible={confirming}
        onClose={() => setConfirming(false)}
        title="Delete your account?"
        message="This cannot be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        busy={deletion.isPending}
        busyLabel="Deleting"
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate({})}
      />
    </Page>
  );
}

function NameList({ lead, of }: { lead: string; of: Named[] }): ReactElement | null {
  return of.length === 0 ? null : <Text>{`${lead}: ${listInWords(of.map(({ name }) => name))}.`}</Text>;
}
