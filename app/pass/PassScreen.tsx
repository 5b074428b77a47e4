import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { gutter, space } from '@/constants/space';
import type { Pass } from '@/domain/contract/passes';
import { useFullBrightness, useMyPasses } from '@/hooks/passes';

const LARGEST_CODE = 260;

export default function PassScreen(): ReactElement {
  const passes = useMyPasses();
  useFullBrightness();
  return (
    <Page title="My pass" line="Show it at the front desk" ghost="Pass">
      <Loaded query={passes}>{({ items }) => <Passes passes={items} />}</Loaded>
    </Page>
  );
}

// One code at a time, so that the desk's camera cannot read a sibling's.
function Passes({ passes }: { passes: Pass[] }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const { width } = useWindowDimensions();
  const pass = passes.find(({ userId }) => userId === chosenId) ?? passes[0];
  if (!pass) return <EmptyState icon="qr-code-outline" title="No pass" line="Ask the front desk for one." />;

  return (
    <>
      {passes.length > 1 && (
        <ChipRow
          label="Whose pass"
          options={passes.map(({ userId, name }) => ({ value: userId, label: name ?? 'Me' }))}
          value={pass.userId}
          onChange={setChosenId}
        />
      )}
      <Card>
        <View
          accessible
          role="img"
          aria-label={`QR code for ${pass.name ?? 'your pass'}`}
          style={styles.code}
        >
          <QRCode
            value={pass.token}
            size={Math.min(LARGEST_CODE, width - 2 * (gutter + space.xl))}
            color={colors.ink}
            backgroundColor={colors.white}
          />
        </View>
        <Text variant="heading" align="center">
          {pass.name ?? 'Your pass'}
        </Text>
      </Card>
      <Text variant="small" tone="quiet" align="center">
        It works without a connection. If someone else has a copy, ask the front desk for a new one.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', paddingVertical: space.lg } });
