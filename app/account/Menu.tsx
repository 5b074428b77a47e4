import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PlainRoute, ScreenProps } from '@/app/navigation/types';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Stack } from '@/components/ui/Stack';
import { useHasCoachTools } from '@/hooks/account';

export interface MenuItem {
  to: PlainRoute;
  label: string;
  icon: IconName;
  line?: string;
  coachOnly?: true;
}

export function Menu({ items }: { items: readonly MenuItem[] }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const coach = useHasCoachTools();
  return (
    <Stack gap="none">
      {items.map(
        ({ to, coachOnly, ...row }) =>
          (coach || !coachOnly) && (
            <MenuRow key={to} {...row} onPress={() => navigation.navigate(to as 'Tabs')} />
          ),
      )}
    </Stack>
  );
}
