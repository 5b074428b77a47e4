import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/space';
import { Row } from './Row';
import { Text } from './Text';

/** `value` is text, or a part such as a `Status`. Stack these rows with no gap. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" gap="lg" style={styles.row}>
      <Text variant="label">{label}</Text>
      {typeof value === 'string' || typeof value === 'number' ? <Text selectable>{value}</Text> : value}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
});
