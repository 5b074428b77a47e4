import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { LOGIN_AGE } from '@/domain/rules/age';
import { birthDateReadBack } from '@/domain/rules/birthDateBoxes';
import type { Day } from '@/domain/rules/calendar';
import { useDeleteMe } from '@/hooks/account';
import { useToday } from '@/hooks/useToday';

const RULE = `You need to be ${LOGIN_AGE} to have your own login.`;

export function TooYoungPage({ dob, onFix }: { dob: Day; onFix: () => void }): ReactElement {
  const today = useToday();
  const deletion = useDeleteMe('tooYoung');
  useAnnouncement(RULE);
  return (
    <Page
      tall
      back={undefined}
      title="Is that your own birthday?"
      line={RULE}
      ghost="Age"
      footer={
        <Stack>
          <Button label="Fix the date" variant="black" disabled={deletion.isPending} onPress={onFix} />
          <Button
            label="Ask a parent to add you"
            busyLabel="Deleting this login"
            variant="pale"
            busy={deletion.isPending}
            onPress={() => deletion.mutate({})}
          />
        </Stack>
      }
    >
      <Notice kind="waiting" title={birthDateReadBack(dob, today)} message="We have not saved this date." />
      <FailureNotice error={deletion.error} />
      <Card variant="grey">
        <Text variant="label">If you are the parent</Text>
        <Text variant="small">Fix the date and enter your own. You add your children afterwards.</Text>
      </Card>
      <Card variant="grey">
        <Text variant="label">If you are the player</Text>
        <Text variant="small">
          You can still play. Ask a parent to add you to their account. Choosing that deletes this login.
        </Text>
      </Card>
    </Page>
  );
}
