import { type ReactElement, useCallback } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useMe, useProfileState } from '@/hooks/account';
import { useProfilePrompt } from '@/stores/profilePrompt';
import { ProfileWizard } from './ProfileWizard';

export function FinishProfileScreen({ navigation }: ScreenProps<'FinishProfile'>): ReactElement {
  const query = useMe();
  const profile = useProfileState();
  const childless = query.data?.roles.includes('parent') === true && query.data.childIds.length === 0;

  const close = useCallback(
    (choseRoles: boolean) => {
      if (!navigation.isFocused()) return;
      const interrupted = useProfilePrompt.getState().resume !== null || navigation.getState().index > 1;
      if (interrupted) navigation.goBack();
      else if (choseRoles && childless) navigation.replace('AddChild');
      else navigation.popTo('Tabs', { screen: 'Home' });
    },
    [navigation, childless],
  );

  if (profile.status !== 'unknown') return <ProfileWizard me={profile.me} onClose={close} />;
  return (
    <Page title="One moment">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Page>
  );
}
