import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { Reel } from '@/domain/contract/reels';
import { formatDay } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';

/** A reel's title, event tag and date. */
export function ReelLine({ reel }: { reel: Reel }): ReactElement {
  return (
    <>
      <Text variant="strong">{reel.title}</Text>
      <Row>
        {reel.eventTitle !== null && <Status kind="plain" icon="trophy" label={reel.eventTitle} />}
        <Text variant="small" tone="quiet">
          {formatDay(facilityDay(reel.postedAt))}
        </Text>
      </Row>
    </>
  );
}
