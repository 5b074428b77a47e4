import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/space';
import { initials } from './initials';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text fixedSize variant="label" tone="inverse">
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.orangeFill,
  },
});
