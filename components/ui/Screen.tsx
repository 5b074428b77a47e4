import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gutter, type Space, space } from '@/constants/space';
import { PageFrame, type PageProps } from './PageFrame';

interface Props extends PageProps {
  children?: ReactNode;
  gap?: Space;
  scrollRef?: Ref<ScrollView>;
}

/** A page whose header scrolls away with its content. */
export function Screen({ children, gap = 'md', scrollRef, ...page }: Props): ReactElement {
  return (
    <PageFrame
      {...page}
      renderScroller={(scrollProps, header) => (
        <ScrollView ref={scrollRef} {...scrollProps}>
          {header}
          <View style={[styles.content, { gap: space[gap] }]}>{children}</View>
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.lg, paddingHorizontal: gutter },
});
