import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  line?: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one card may be chosen. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function ChoiceCard({
  label,
  line,
  icon,
  selected,
  onPress,
  role = 'checkbox',
  disabled,
}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.words}>
        <Text
          variant={selected ? 'leadStrong' : 'lead'}
          tone={selected ? 'chosen' : disabled ? 'quiet' : 'ink'}
        >
          {label}
        </Text>
        {line ? (
          <Text variant="small" tone="quiet">
            {line}
          </Text>
        ) : null}
      </View>
      <View style={[styles.pictogram, disabled && styles.disabled]}>
        <Icon name={icon} size="hero" tone={selected ? 'bright' : 'ink'} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The padding makes up for the thinner edge, so that choosing a card moves nothing.
  card: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'space-between',
    padding: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.edge,
  },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.orange, backgroundColor: colors.orangeTint },
  disabled: { opacity: 0.3 },
  words: { padding: space.sm },
  pictogram: { alignSelf: 'flex-end', marginRight: -space.xs, marginBottom: -space.sm },
});
