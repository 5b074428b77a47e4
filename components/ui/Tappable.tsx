import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/space';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  // react-native-web gives the space bar to buttons only.
  const pressOnSpace = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  const keys: object = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...keys}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.6 },
});
