import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { gutter, radii, sizes, space } from '@/constants/space';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  visible: boolean;
  /** Asked for by the close button, a drag down, a tap outside, Android's back and Escape. */
  onClose: () => void;
  title: string;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

const RISE = { duration: 200 };

// The Modal gives the dialog role, the focus trap and Android's back; the sheet gives size and drag.
export function Sheet({ visible, onClose, title, children }: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  // A modal would otherwise cover a screen that opens over its own, such as the profile pages.
  const focused = useIsFocused();
  if (!visible || !focused) return null;

  // It rises again where the owner keeps it open, as during a save.
  const onDraggedAway = (): void => {
    onClose();
    sheet.current?.expand();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.room}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              // Room to over-drag is room into which a browser scrolls the sheet when a field takes the focus.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              enableContentPanningGesture={false}
              animationConfigs={RISE}
              handleComponent={Handle}
              backgroundComponent={Background}
              topInset={insets.top + space.lg}
              onClose={onDraggedAway}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
                  <Row wrap={false}>
                    <Text variant="heading" style={styles.title}>
                      {title}
                    </Text>
                    <IconButton icon="close" label="Close" onPress={onClose} />
                  </Row>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', padding: space.sm },
  grip: { width: space.xxl, height: space.xs, borderRadius: radii.round, backgroundColor: colors.edge },
  content: { gap: space.md, paddingHorizontal: gutter },
  title: { flex: 1 },
});
