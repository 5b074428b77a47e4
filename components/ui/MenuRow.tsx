import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  line?: string;
  count?: number;
  onPress: () => void;
}

/** Stack these rows with no gap. */
export function MenuRow({ icon, label, line, count = 0, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Icon name={icon} />
      <Stack grow gap="none">
        <Text>{label}</Text>
        {line ? (
          <Text variant="small" tone="quiet">
            {line}
          </Text>
        ) : null}
      </Stack>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="action" tone="inverse">
            {count}
          </Text>
        </View>
      )}
      <Icon name="chevron-forward" size="md" tone="bright" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  count: { paddingHorizontal: space.sm, borderRadius: radii.round, backgroundColor: colors.orangeFill },
});
