import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { gutter, sizes, space } from '@/constants/space';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

interface Props {
  visible: boolean;
  /** Asked for by the close button, a drag down, a tap outside, Android's back and Escape. */
  onClose: () => void;
  title: string;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

// The Modal gives the dialog role, the focus trap and Android's back; the panel gives size and drag.
export function Sheet({ visible, onClose, title, children }: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  // A modal would otherwise cover a screen that opens over its own, such as the profile pages.
  const focused = useIsFocused();
  if (!visible || !focused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <SheetPanel topInset={insets.top + space.lg} onClose={onClose}>
            <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <Row wrap={false}>
                <Text variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Row>
              {children}
            </View>
          </SheetPanel>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, pointerEvents: 'box-none' },
  content: { gap: space.md, paddingHorizontal: gutter },
  title: { flex: 1 },
});
