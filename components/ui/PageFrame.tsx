import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, RefreshControl, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { gutter, space } from '@/constants/space';
import { Header, type HeaderProps } from './Header';

/** What `Screen` and `ListScreen` have in common. */
export interface PageProps extends Omit<HeaderProps, 'title'> {
  /** Without a title the page has no header. */
  title?: string;
  /** Pinned above the page, such as word that the phone is offline. */
  banner?: ReactNode;
  /** Pinned low, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
}

interface Props extends PageProps {
  renderScroller: (scrollProps: ScrollViewProps, header: ReactNode) => ReactElement;
}

export function PageFrame({
  title,
  banner,
  footer,
  onRefresh,
  refreshing = false,
  renderScroller,
  ...header
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const clearance = tabBarHeight ?? insets.bottom;
  const hasHeader = title !== undefined;

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingBottom: space.lg + (footer ? 0 : clearance) },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={colors.orange}
        colors={[colors.orange]}
      />
    ),
  };

  // Android draws edge to edge, so it needs the padding as iOS does.
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[{ height: insets.top }, hasHeader && styles.statusStrip]} />
      {banner}
      {renderScroller(scrollProps, hasHeader && <Header title={title} {...header} />)}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(clearance + space.sm, space.lg) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  statusStrip: { backgroundColor: colors.orangeFill },
  footer: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: gutter },
});
