import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import type { SheetPanelProps } from './SheetPanel';

// No drag in a browser: the libraries behind it would be a quarter of the first load.
export function SheetPanel({ topInset, children }: SheetPanelProps): ReactElement {
  return (
    <View style={[styles.room, { paddingTop: topInset }]}>
      <ScrollView style={styles.panel}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    paddingTop: space.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.white,
  },
});
