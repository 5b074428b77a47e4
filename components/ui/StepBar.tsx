import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';

/** `step` counts from 1. Hidden from screen readers, since the header gives the count in words. */
export function StepBar({ step, total }: { step: number; total: number }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: space.xs, borderRadius: radii.round, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.orange },
});
