import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one chip may be chosen. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', disabled }: Props): ReactElement {
  return (
    <Tappable role={role} aria-checked={selected} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}>
        <Text variant="small" align="center" tone={selected ? 'inverse' : 'ink'}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: colors.ink,
  },
  selected: { backgroundColor: colors.ink },
  disabled: { opacity: 0.4 },
});
