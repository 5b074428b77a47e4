import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/space';

const TWO_COLUMNS_FROM = 340;

/** Lays `ChoiceCard`s out in two columns, or in one where a narrow window or large text would split words. */
export function ChoiceGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < TWO_COLUMNS_FROM;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (card) => card && <View style={[styles.cell, narrow && styles.fullWidth]}>{card}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  fullWidth: { width: '100%' },
  cell: { width: '50%', padding: space.md / 2 },
});
