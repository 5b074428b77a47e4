import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '@/constants/space';

interface Props extends ViewProps {
  gap?: Space;
  align?: 'stretch' | 'flex-start' | 'center' | 'flex-end';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'sm', align, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
