import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, tones } from '@/constants/colors';
import { sizes, space } from '@/constants/space';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  orange: { fill: colors.orangeFill, tone: 'inverse' },
  black: { fill: colors.ink, tone: 'inverse' },
  pale: { fill: colors.rule, tone: 'ink' },
} as const;
const DISABLED = { fill: colors.rule, tone: 'quiet' } as const;
const TIP = 13;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
  busy?: boolean;
  /** The label while busy: "Saving" for "Save". */
  busyLabel?: string;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'orange',
  disabled = false,
  busy = false,
  busyLabel = label,
  accessibilityLabel,
}: Props): ReactElement {
  const { fill, tone } = disabled && !busy ? DISABLED : LOOKS[variant];
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      needsOffscreenAlphaCompositing
      style={styles.button}
    >
      <Tip fill={fill} outline="M14 0H13L0 24L13 48H14Z" />
      <View style={[styles.middle, { backgroundColor: fill }]}>
        {busy && <ActivityIndicator aria-hidden color={tones[tone]} />}
        <Text variant="label" tone={tone} align="center" style={styles.label}>
          {busy ? busyLabel : label}
        </Text>
      </View>
      <Tip fill={fill} outline="M0 0H1L14 24L1 48H0Z" />
    </Tappable>
  );
}

// A tip stretches to the label's height, and reaches one point under the middle so that no seam shows.
function Tip({ fill, outline }: { fill: string; outline: string }): ReactElement {
  return (
    <View aria-hidden style={styles.tip}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 14 48"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={outline} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignSelf: 'stretch', minHeight: sizes.button },
  tip: { width: TIP + 1 },
  middle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginHorizontal: -1,
    padding: space.sm,
  },
  label: { flexShrink: 1 },
});
