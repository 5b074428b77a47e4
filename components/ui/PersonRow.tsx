import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Status, type StatusProps } from './Status';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  name: string;
  statuses?: readonly StatusProps[];
  detail?: string;
  /** Text or icon buttons at the right. They drop under the name when there is no room. */
  actions?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Drawn under the person, such as a question asked in place. */
  children?: ReactNode;
}

export function PersonRow({
  name,
  statuses = [],
  detail,
  actions,
  onPress,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const person = (
    <>
      <Avatar name={name} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {statuses.length > 0 && (
          <Row>
            {statuses.map((status) => (
              <Status key={status.label} {...status} />
            ))}
          </Row>
        )}
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.card}>
      <Row justify="flex-end" gap="xs">
        {onPress ? (
          <Tappable aria-label={accessibilityLabel} onPress={onPress} style={styles.person}>
            {person}
          </Tappable>
        ) : (
          <View style={styles.person}>{person}</View>
        )}
        {actions ? <Row justify="flex-end">{actions}</Row> : null}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm, borderRadius: radii.md, backgroundColor: colors.field },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flex: 1 },
});
