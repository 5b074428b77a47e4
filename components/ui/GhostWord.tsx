import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { Text } from './Text';

export function GhostWord({ word }: { word: string }): ReactElement {
  return (
    <Text aria-hidden fixedSize variant="ghost" numberOfLines={1} ellipsizeMode="clip" style={styles.word}>
      {word}
    </Text>
  );
}

const styles = StyleSheet.create({ word: { color: colors.ghost } });
