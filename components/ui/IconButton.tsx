import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  /** The whole accessible name, with the count in it where there is one. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'ink', count = 0, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
      {count > 0 && (
        <Text variant="action" tone={tone}>
          {count > 99 ? '99+' : count}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  disabled: { opacity: 0.35 },
});
