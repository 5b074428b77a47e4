import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '@/constants/colors';
import { radii, type Space, space } from '@/constants/space';
import { Tappable } from './Tappable';

export interface CardProps {
  children?: ReactNode;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** `grey` is a flat panel, for long text and forms in place. */
  variant?: 'raised' | 'grey';
  gap?: Space;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  variant = 'raised',
  gap = 'xs',
}: CardProps): ReactElement {
  const style = [styles.card, styles[variant], { gap: space[gap] }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Tappable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radii.card },
  raised: { backgroundColor: colors.white, boxShadow: shadows.card },
  grey: { backgroundColor: colors.field },
});
