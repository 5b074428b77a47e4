import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  error: { tint: colors.badTint, tone: 'bad' },
  waiting: { tint: colors.waitingTint, tone: 'waiting' },
  good: { tint: colors.goodTint, tone: 'good' },
  info: { tint: colors.field, tone: 'ink' },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  /** Without a message nothing is drawn. */
  message: string | null | undefined;
  title?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function Notice({ kind, message, title, action }: Props): ReactElement | null {
  useAnnouncement(kind === 'error' || kind === 'good' ? message : null);
  if (!message) return null;
  const { tint, tone } = KINDS[kind];

  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View style={[styles.bar, { backgroundColor: tones[tone] }]} />
      <Row justify="flex-end" style={styles.content}>
        <View role={kind === 'error' ? 'alert' : 'status'} style={styles.words}>
          {title ? (
            <Text variant="smallStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </View>
        {action && <TextButton tone="ink" {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: radii.sm,
  },
  bar: { width: 3, borderRadius: radii.round },
  content: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: space.xs },
});
