import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, tones } from '@/constants/colors';
import { iconSizes } from '@/constants/space';
import { unscaled } from '@/constants/type';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSizes;
  tone?: Tone;
}

export function Icon({ name, size = 'lg', tone = 'ink' }: Props): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={iconSizes[size]} color={tones[tone]} style={styles.unscaled} />
  );
}

const styles = StyleSheet.create({ unscaled });
