import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFamily } from '@/hooks/family';
import { useInvitePreview } from '@/hooks/invites';
import { InviteAnswer } from './InviteAnswer';

const DEAD_CODES: Record<string, string> = {
  invite_unknown: 'Invitation not found',
  invite_used: 'Invitation already used',
  invite_expired: 'Invitation expired',
};

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement {
  const { code } = route.params;
  const preview = useInvitePreview(code);
  const family = useFamily();
  const dead = DEAD_CODES[preview.error?.code ?? ''];
  if (preview.data && family.data) {
    return (
      <InviteAnswer
        key={code}
        code={code}
        invite={preview.data}
        family={family.data}
        onAccepted={(playerId) => navigation.replace('SignWaiver', { playerIds: [playerId] })}
      />
    );
  }
  return (
    <Page title="Invitation" ghost="Join">
      {dead ? (
        <EmptyState
          icon="link-outline"
          title={dead}
          line={preview.error?.message}
          action={{ label: 'See my family', variant: 'black', onPress: () => navigation.replace('Family') }}
        />
      ) : (
        <Loaded query={preview}>{() => <Loaded query={family}>{() => null}</Loaded>}</Loaded>
      )}
    </Page>
  );
}
