import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  good: { icon: 'checkmark-circle', tone: 'good' },
  waiting: { icon: 'time', tone: 'waiting' },
  bad: { icon: 'alert-circle', tone: 'bad' },
  plain: { icon: 'ellipse-outline', tone: 'quiet' },
} as const;

export interface StatusProps {
  kind: keyof typeof KINDS;
  label: string;
  icon?: IconName;
}

export function Status({ kind, label, icon = KINDS[kind].icon }: StatusProps): ReactElement {
  const { tone } = KINDS[kind];
  return (
    <View style={styles.status}>
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
