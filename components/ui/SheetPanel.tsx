import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';

export interface SheetPanelProps {
  topInset: number;
  onClose: () => void;
  children: ReactNode;
}

const RISE = { duration: 200 };

export function SheetPanel({ topInset, onClose, children }: SheetPanelProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);

  // It rises again where the owner keeps it open, as during a save.
  const onDraggedAway = (): void => {
    onClose();
    sheet.current?.expand();
  };

  return (
    <GestureHandlerRootView style={styles.room}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={RISE}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.grip}
        topInset={topInset}
        onClose={onDraggedAway}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  background: { borderRadius: radii.lg },
  grip: { width: space.xxl, backgroundColor: colors.edge },
});
