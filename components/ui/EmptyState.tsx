import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/space';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  line?: string;
  icon?: IconName;
  iconTone?: Tone;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ title, line, icon, iconTone = 'bright', action }: Props): ReactElement {
  return (
    <Stack gap="lg" style={styles.whole}>
      <Stack gap="xs" align="center">
        {icon && <Icon name={icon} size="hero" tone={iconTone} />}
        <Text variant="heading" align="center">
          {title}
        </Text>
        {line ? (
          <Text tone="quiet" align="center">
            {line}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ whole: { paddingVertical: space.lg } });
