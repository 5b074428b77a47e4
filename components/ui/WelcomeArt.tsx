import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { gutter } from '@/constants/space';

const STREAKS = 'M130 0L390 110V160Z M40 160L390 190V235Z M90 360L390 260V305Z M220 450L390 330V380Z';
const SEAMS = 'M195 135L335 275 M335 135L195 275 M265 105Q262 208 365 205 M165 205Q268 202 265 305';

/** Fills the room that a `Screen` has left, and runs off its right edge. */
export function WelcomeArt(): ReactElement {
  return (
    <View aria-hidden style={styles.room}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 450"
        preserveAspectRatio="xMaxYMid meet"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STREAKS} fill={colors.orange} />
        <Circle cx={265} cy={205} r={115} fill={colors.white} />
        <Circle cx={265} cy={205} r={94} fill={colors.ink} />
        <Path d={SEAMS} fill="none" stroke={colors.white} strokeWidth={12} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 160, marginHorizontal: -gutter, pointerEvents: 'none' },
});
