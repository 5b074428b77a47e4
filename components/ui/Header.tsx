import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { gutter, sizes, space } from '@/constants/space';
import { GhostWord } from './GhostWord';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface HeaderProps {
  title: string;
  line?: string;
  /** One short word, drawn large and faint behind the title. */
  ghost?: string;
  /** `label` names the screen that it leads back to. */
  back?: { label: string; onPress: () => void; accessibilityLabel?: string };
  left?: ReactNode;
  right?: ReactNode;
  /** The taller block of a page that asks one question. */
  tall?: boolean;
}

export function Header({ title, line, ghost, back, left, right, tall }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, tall && styles.tall]}>
      {ghost ? (
        <View style={styles.ghost}>
          <GhostWord word={ghost} />
        </View>
      ) : null}
      <Row wrap={false} justify="space-between" style={styles.bar}>
        <Row wrap={false} gap="none" style={styles.left}>
          {back && (
            <TextButton
              tone="inverse"
              icon="chevron-back"
              label={back.label}
              accessibilityLabel={back.accessibilityLabel ?? `Back to ${back.label}`}
              onPress={back.onPress}
            />
          )}
          {left}
        </Row>
        <Row wrap={false} gap="xs">
          {right}
        </Row>
      </Row>
      <View>
        <Text variant="title" tone="inverse">
          {title}
        </Text>
        {line ? <Text tone="inverse">{line}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 156,
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    paddingHorizontal: gutter,
    overflow: 'hidden',
    backgroundColor: colors.orangeFill,
  },
  tall: { minHeight: 196 },
  ghost: {
    position: 'absolute',
    maxWidth: '80%',
    right: -space.xs,
    bottom: -space.xs,
    pointerEvents: 'none',
  },
  bar: { minHeight: sizes.touch },
  left: { flexShrink: 1 },
});
