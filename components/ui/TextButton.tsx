import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { tones } from '@/constants/colors';
import { space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Says which one, where a page repeats the label: "Remind Kai Begay". */
  accessibilityLabel?: string;
  /** `inverse` on the orange header. */
  tone?: 'accent' | 'inverse' | 'ink' | 'bad';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  tone = 'accent',
  icon,
  disabled = false,
  busy = false,
}: Props): ReactElement {
  const shownTone = disabled && tone !== 'inverse' ? 'quiet' : tone;
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[shownTone]} />}
      {icon && !busy && <Icon name={icon} size="md" tone={shownTone} />}
      <Text variant="action" tone={shownTone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
