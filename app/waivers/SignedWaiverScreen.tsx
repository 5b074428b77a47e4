import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { DetailRow } from '@/components/ui/DetailRow';
import { Stack } from '@/components/ui/Stack';
import { formatDay } from '@/domain/rules/calendar';
import { facilityDay, formatTime } from '@/domain/rules/facilityTime';
import { useSignedWaiver } from '@/hooks/waivers';
import { WaiverText } from './WaiverText';

export function SignedWaiverScreen({ route }: ScreenProps<'SignedWaiver'>): ReactElement {
  const waiver = useSignedWaiver(route.params.waiverId);
  return (
    <Page title="Signed waiver" line={waiver.data && `Version ${waiver.data.version}`} ghost="Sign">
      <Loaded query={waiver}>
        {({ signedForName, signedName, signedAt, text }) => (
          <>
            <Stack gap="none">
              <DetailRow label="For" value={signedForName} />
              <DetailRow label="Signed by" value={signedName} />
              <DetailRow
                label="On"
                value={`${formatDay(facilityDay(signedAt))} at ${formatTime(signedAt)}`}
              />
            </Stack>
            <WaiverText text={text} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
