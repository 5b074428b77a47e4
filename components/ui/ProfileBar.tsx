import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TITLE = 'Finish your profile';
const RING = 64;
const STROKE = 5;
const MIDDLE = RING / 2;
const RADIUS = (RING - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const CLOCKWISE_FROM_TOP = `M${MIDDLE} ${STROKE / 2} a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface Props {
  done: number;
  total: number;
  /** What is missing: "Add your phone number". */
  line: string;
  onPress: () => void;
}

export function ProfileBar({ done, total, line, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={`${TITLE}, ${done} of ${total} done. ${line}`} onPress={onPress} style={styles.bar}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING} height={RING} style={StyleSheet.absoluteFill}>
          <Circle
            cx={MIDDLE}
            cy={MIDDLE}
            r={RADIUS}
            fill="none"
            stroke={colors.trackOnDark}
            strokeWidth={STROKE}
          />
          {done > 0 && (
            <Path
              d={CLOCKWISE_FROM_TOP}
              fill="none"
              stroke={colors.orange}
              strokeWidth={STROKE}
              strokeDasharray={[(AROUND * done) / total, AROUND]}
            />
          )}
        </Svg>
        <Text fixedSize variant="heading" level={false} tone="bright">{`${done}/${total}`}</Text>
      </View>
      <Stack grow gap="none" style={styles.words}>
        <Text variant="heading" level={false} tone="inverse">
          {TITLE}
        </Text>
        <Text variant="small" tone="inverse">
          {line}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size="md" tone="bright" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: radii.card,
    borderTopLeftRadius: MIDDLE + space.xs,
    borderBottomLeftRadius: MIDDLE + space.xs,
    backgroundColor: colors.bar,
  },
  ring: { width: RING, height: RING, alignItems: 'center', justifyContent: 'center' },
  words: { paddingVertical: space.xs, paddingLeft: space.md },
});
