import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Tone, tones } from '@/constants/colors';
import { type TextVariant, typeScale, unscaled } from '@/constants/type';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** The heading level, or false for none. `display`, `title` and `heading` have one by default. */
  level?: 1 | 2 | 3 | false;
  /** Ignores the user's text size. Only for poster-sized text and text that is part of a drawing. */
  fixedSize?: boolean;
}

const LEVELS: Partial<Record<TextVariant, 1 | 2>> = { display: 1, title: 1, heading: 2 };

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  level = LEVELS[variant],
  fixedSize = variant === 'display',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...(level ? { role: 'heading', 'aria-level': level } : null)}
      allowFontScaling={!fixedSize}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color: tones[tone], textAlign: align },
        fixedSize && styles.unscaled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, unscaled, text: { maxWidth: '100%' } });
