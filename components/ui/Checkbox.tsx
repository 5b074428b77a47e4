import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/space';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string | null;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, error, disabled }: Props): ReactElement {
  const tone = disabled ? 'quiet' : 'ink';
  return (
    <View style={styles.whole}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} tone={error ? 'bad' : tone} />
        <Text tone={tone} style={styles.label}>
          {label}
        </Text>
      </Tappable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingVertical: space.sm },
  label: { flexShrink: 1 },
});
