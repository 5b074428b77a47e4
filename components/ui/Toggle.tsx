import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its target is far larger than the knob. */
export function Toggle({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text tone={disabled ? 'quiet' : 'ink'}>{label}</Text>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.edge },
  on: { alignItems: 'flex-end', backgroundColor: colors.orangeFill },
  disabled: { opacity: 0.4 },
  knob: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.white },
});
