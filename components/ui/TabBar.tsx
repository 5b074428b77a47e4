import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, shadows } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** An icon that has an outline twin, which a tab shows until it is chosen. */
export type TabIcon = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

interface Props extends BottomTabBarProps {
  /** By route name. A tab's label is its `title` option, or else its route name. */
  icons: Record<string, TabIcon>;
}

const NARROW_WINDOW = 360;

export function TabBar({ state, descriptors, navigation, insets, icons }: Props): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const narrow = useWindowDimensions().width < NARROW_WINDOW;

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const label = descriptors[route.key]?.options.title ?? route.name;
          const icon = icons[route.name] ?? 'ellipse';
          const tone = selected ? 'accent' : 'ink';
          const open = (): void => {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          // As in the system's tab bars, labels keep their size and a long press enlarges them.
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
              <Text fixedSize variant={narrow ? 'tinyTag' : 'tag'} tone={tone} numberOfLines={1}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.sm },
});
