import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';
import { useCurrentWaiver, useSignedWaivers } from '@/hooks/waivers';
import { PendingWaiverRow } from './PendingWaiverRow';

export function WaiversScreen({ navigation }: ScreenProps<'Waivers'>): ReactElement {
  const waiver = useCurrentWaiver();
  const canSign = waiver.data?.pending.some(({ signer }) => signer === 'me');
  return (
    <PagedList
      title="Waivers"
      line="Needed before anyone plays."
      ghost="Sign"
      query={useSignedWaivers()}
      keyOf={({ id }) => id}
      empty={{ title: 'Nothing signed yet', line: 'Each waiver that you sign is kept here.' }}
      footer={
        canSign && (
          <Button label="Read and sign" variant="black" onPress={() => navigation.navigate('SignWaiver')} />
        )
      }
      renderItem={({ id, signedForName, version, signedAt }) => (
        <PersonRow
          name={signedForName}
          statuses={[{ kind: 'good', label: `Version ${version} signed` }]}
          detail={formatDay(facilityDay(signedAt))}
          onPress={() => navigation.navigate('SignedWaiver', { waiverId: id })}
        />
      )}
    >
      <SectionTitle title="Pending" />
      <Loaded query={waiver}>
        {({ current, pending }) =>
          pending.length > 0 ? (
            pending.map((one) => <PendingWaiverRow key={one.id} pending={one} />)
          ) : (
            <Text tone="quiet">
              {current ? 'Nothing to sign.' : 'The facility has not published its waiver yet.'}
            </Text>
          )
        }
      </Loaded>
      <SectionTitle title="Signed" />
    </PagedList>
  );
}
