import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { sizes, space } from '@/constants/space';
import { type Day, formatDay } from '@/domain/rules/calendar';
import { Card, type CardProps } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props extends Pick<CardProps, 'children' | 'onPress' | 'accessibilityLabel'> {
  day: Day;
  title: string;
  line?: string;
}

export function DateCard({ day, title, line, children, ...card }: Props): ReactElement {
  return (
    <Card {...card}>
      <Row wrap={false} align="stretch">
        <View style={styles.date}>
          <Text variant="heading" level={false} tone="accent">
            {formatDay(day, 'date')}
          </Text>
          <Text variant="tag" tone="quiet">
            {formatDay(day, 'month')}
          </Text>
        </View>
        <Stack grow gap="xs" style={styles.words}>
          <View>
            <Text variant="strong">{title}</Text>
            {line ? (
              <Text variant="small" tone="quiet">
                {line}
              </Text>
            ) : null}
          </View>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  words: { justifyContent: 'center' },
});
