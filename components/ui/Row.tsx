import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '@/constants/space';

interface Props extends ViewProps {
  gap?: Space;
  align?: 'stretch' | 'flex-start' | 'center' | 'flex-end';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between' | 'space-around';
  wrap?: boolean;
}

/** Children side by side. They wrap, so that large text still fits, unless `wrap` is false. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = true,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { columnGap: space[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
