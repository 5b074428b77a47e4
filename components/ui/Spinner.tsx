import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/space';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      size="large"
      color={colors.orange}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.lg } });
