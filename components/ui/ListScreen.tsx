import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { gutter, type Space, space } from '@/constants/space';
import { PageFrame, type PageProps } from './PageFrame';
import { Spinner } from './Spinner';

interface Props<Item> extends PageProps {
  items: readonly Item[];
  keyOf: (item: Item) => string | number;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Drawn above the list. */
  children?: ReactNode;
  /** Drawn in place of a list with no items: its loading, error or empty state. */
  empty?: ReactNode;
  /** Drawn under the last item. */
  below?: ReactNode;
  onEndReached?: () => void;
  loadingMore?: boolean;
  gap?: Space;
}

/** A `Screen` for a list of any length: only the rows in view are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  children,
  empty,
  below,
  onEndReached,
  loadingMore,
  gap = 'sm',
  ...page
}: Props<Item>): ReactElement {
  return (
    <PageFrame
      {...page}
      renderScroller={(scrollProps, header) => (
        <FlatList
          {...scrollProps}
          data={items}
          keyExtractor={(item) => String(keyOf(item))}
          renderItem={({ item, index }) => (
            <View style={[styles.inset, { paddingBottom: space[gap] }]}>{renderItem(item, index)}</View>
          )}
          onEndReached={onEndReached && (() => onEndReached())}
          onEndReachedThreshold={0.5}
          // Android would otherwise take the focus from a search field above the list.
          removeClippedSubviews={false}
          ListHeaderComponent={
            <View style={styles.top}>
              {header}
              <View style={[styles.inset, children ? styles.above : null]}>{children}</View>
            </View>
          }
          ListEmptyComponent={<View style={styles.inset}>{empty}</View>}
          ListFooterComponent={
            <View style={styles.inset}>
              {loadingMore && <Spinner label="Loading more" />}
              {below}
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg },
  inset: { gap: space.md, paddingHorizontal: gutter },
  above: { paddingBottom: space.md },
});
